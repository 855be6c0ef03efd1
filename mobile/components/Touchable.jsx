import { Pressable } from 'react-native';
import { pressOnce } from './DoubleTapShield';

const REPEATABLE_ROLES = ['switch', 'checkbox', 'tab'];

/**
 * The base of every control: a role, a label, a thumb-sized target and a visible press. A double
 * tap counts as one press, unless the control is `repeatable`: it stays in its place, and is meant
 * to be pressed again at once.
 */
export function Touchable({
  role = 'button',
  label,
  repeatable = false,
  className = '',
  onPress,
  ...props
}) {
  function press(event) {
    if (repeatable || REPEATABLE_ROLES.includes(role)) onPress?.(event);
    else pressOnce(() => onPress?.(event));
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      onPress={press}
      {...props}
    />
  );
}
