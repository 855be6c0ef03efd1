import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_MESSAGE_COST } from '../../../contract/limits';
import { Card, CardFooter } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';

export function BalanceCard({ balance }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <View className="flex-row items-center gap-4 p-4">
        <IconDisc name="wallet" size={56} tone="primary" />
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="secondary">{t('points.balance')}</Text>
          <Text variant="title">{t('points.amount', { count: balance })}</Text>
        </View>
      </View>
      <CardFooter>
        <Text variant="secondary" className="shrink">
          {t('points.whatTheyBuy', { cost: FIRST_MESSAGE_COST })}
        </Text>
      </CardFooter>
    </Card>
  );
}
