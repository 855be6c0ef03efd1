import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { HOTLINES } from '../../../contract/hotlines';
import { Button } from '../../components/Button';
import { showToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { i18n } from '../../services/i18n';

function call(number) {
  return Linking.openURL(`tel:${number}`).catch(() =>
    showToast(i18n.t('reports.hotlines.cannotCall', { number }), { tone: 'danger' }),
  );
}

export function Hotlines() {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-xl bg-field p-3">
      <Text variant="label">{t('reports.hotlines.title')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(HOTLINES).map(([name, number]) => {
          const hotline = t(`reports.hotlines.${name}`, { number });
          return (
            <Button
              key={name}
              compact
              variant="secondary"
              icon="call"
              label={hotline}
              aria-label={t('reports.hotlines.call', { hotline })}
              className="max-w-full grow"
              onPress={() => call(number)}
            />
          );
        })}
      </View>
    </View>
  );
}
