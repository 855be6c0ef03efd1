import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { frame: 'border-transparent bg-primary', text: 'onPrimary', icon: 'onPrimary' },
  secondary: { frame: 'border-line bg-card', text: 'title', icon: 'accent' },
  tinted: { frame: 'border-transparent bg-disc', text: 'link', icon: 'link' },
  ghost: { frame: 'border-transparent', text: 'link', icon: 'link' },
  danger: { frame: 'border-transparent bg-danger-solid', text: 'onPrimary', icon: 'onPrimary' },
  dangerTinted: { frame: 'border-danger-line bg-danger-fill', text: 'danger', icon: 'danger' },
};
const DISABLED = { frame: 'border-transparent bg-line', text: 'muted', icon: 'muted' };

/** A pill. While `busy` it shows a spinner and takes no presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const colors = useColors();
  const look = disabled && !busy ? DISABLED : VARIANTS[variant];
  const padding = compact ? 'px-4 py-2' : 'px-5 py-3';
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-full border ${padding} ${look.frame} ${className}`}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[look.icon]} /> : null}
      {icon && !busy ? <Icon name={icon} size={compact ? 18 : 20} tone={look.icon} /> : null}
      <Text variant={compact ? 'label' : 'strong'} tone={look.text} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
