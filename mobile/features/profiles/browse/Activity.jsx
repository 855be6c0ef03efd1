import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

const DOTS = { today: 'bg-success', this_week: 'bg-accent' };

/** How lately a member has been in the app. Takes Text's props. */
export function Activity({ activity, ...props }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${DOTS[activity] ?? 'bg-idle'}`} />
      <Text capped tone={activity === 'today' ? 'success' : 'muted'} className="shrink" {...props}>
        {t(`profiles.activity.${activity}`)}
      </Text>
    </View>
  );
}
