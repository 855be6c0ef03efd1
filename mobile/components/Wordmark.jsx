import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

export function Wordmark({ compact = false }) {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      aria-label={t('common.appName')}
      maxFontSizeMultiplier={1.2}
      className={`font-light tracking-tight text-muted ${compact ? 'text-2xl' : 'text-3xl'}`}
    >
      <Text className="font-extrabold text-link">Profile</Text>Chat
    </Text>
  );
}
