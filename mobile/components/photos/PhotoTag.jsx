import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TONES = {
  primary: { fill: 'bg-primary', text: 'onPrimary' },
  dark: { fill: 'bg-scrim/80', text: 'onScrim' },
};

/** A small pill in the bottom corner of a photo. */
export function PhotoTag({ icon, label, tone = 'primary' }) {
  const { fill, text } = TONES[tone];
  return (
    <View
      pointerEvents="none"
      className={`absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full px-2 py-1 ${fill}`}
    >
      <Icon name={icon} size={12} tone={text} />
      <Text capped variant="caption" tone={text} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}

/** Marks a photo that only its owner sees. */
export function HiddenTag() {
  const { t } = useTranslation();
  return <PhotoTag tone="dark" icon="eye-off" label={t('photos.hidden')} />;
}
