import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/photos/Avatar';
import { Text } from '../../components/Text';

/** Who a chat is with: their photo, a `title` that names them, and their age band and region. */
export function PartnerSummary({ title, photo, ageBand, regionCode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar photo={photo} size={48} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {ageBand ? (
          <Text variant="secondary">
            {`${t(`common.ageBands.${ageBand}`)} · ${t(`common.regions.${regionCode}`)}`}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
