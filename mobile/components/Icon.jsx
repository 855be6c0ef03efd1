import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';

/** An Ionicons glyph; `tone` is a colour's role. It is decoration: its control has the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'accent' }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
});

const DISC_TONES = {
  accent: { fill: 'bg-disc', icon: 'accent' },
  primary: { fill: 'bg-primary', icon: 'onPrimary' },
  neutral: { fill: 'bg-field', icon: 'muted' },
  idle: { fill: 'bg-idle', icon: 'card' },
  danger: { fill: 'bg-danger-line/50', icon: 'danger' },
  warning: { fill: 'bg-warning-fill', icon: 'warning' },
  success: { fill: 'bg-success-fill', icon: 'success' },
  onPhoto: { fill: 'bg-scrim/60', icon: 'onScrim' },
  plain: { fill: '', icon: 'accent' },
};

export const IconDisc = memo(function IconDisc({ name, size = 40, tone = 'accent' }) {
  const { fill, icon } = DISC_TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tone={icon} />
    </View>
  );
});
