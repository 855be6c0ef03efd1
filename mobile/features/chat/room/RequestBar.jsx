import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { blockPartner, leaveRoom, reportPartner } from '../roomActions';

const ACTIONS = [
  { label: 'blocks.block', icon: 'ban-outline', tone: 'danger', act: blockPartner },
  { label: 'reports.report', icon: 'flag-outline', tone: 'danger', act: reportPartner },
  { label: 'chat.actions.leave', icon: 'exit-outline', tone: 'body', act: leaveRoom },
];

/** The ways out of a chat that a stranger began, until the member answers. */
export function RequestBar({ room, canAnswer }) {
  const { t } = useTranslation();
  return (
    <View testID="request-bar" className="gap-2 rounded-2xl border border-line bg-card p-2">
      {canAnswer ? (
        <View className="flex-row flex-wrap justify-center gap-x-2 pt-1">
          <Text capped variant="label" tone="title">
            {t('room.request.title')}
          </Text>
          <Text capped variant="secondary">
            {t('room.request.free')}
          </Text>
        </View>
      ) : null}
      <View className="flex-row gap-1.5">
        {ACTIONS.map(({ label, icon, tone, act }) => (
          <Touchable
            key={label}
            label={t(label)}
            className="flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-full bg-field px-1 py-1"
            onPress={() => act(room)}
          >
            <Icon name={icon} size={16} tone={tone} />
            <Text capped variant="label" tone={tone}>
              {t(label)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
