import { Pressable } from 'react-native';

/** The base of every control: a role, a label, a thumb-sized target and a visible press. */
export function Touchable({ role = 'button', label, className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
