import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a TextField, and opens a choice when pressed. */
export function SelectField({ label, icon, value, placeholder, onPress }) {
  return (
    <Touchable
      label={`${label}: ${value || placeholder}`}
      className="flex-row items-center gap-2 rounded-lg border border-line bg-field p-3"
      onPress={onPress}
    >
      <Icon name={icon} size={20} tone="muted" />
      <Text tone={value ? 'title' : 'muted'} className="flex-1">
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} tone="muted" />
    </Touchable>
  );
}
