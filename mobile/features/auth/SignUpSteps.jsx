import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';

const STEPS = ['account', 'age', 'profile'];

export function SignUpSteps({ step }) {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={t('account.steps.label', { step: reached + 1, total: STEPS.length })}
      className="flex-row gap-2 px-1"
    >
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View className={`h-1.5 rounded-full ${index <= reached ? 'bg-accent' : 'bg-idle'}`} />
          <Text
            capped
            variant="caption"
            tone={index === reached ? 'link' : 'muted'}
            className="font-semibold"
          >
            {`${index + 1}. ${t(`account.steps.${name}`)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
