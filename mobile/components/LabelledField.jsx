import { View } from 'react-native';
import { Text } from './Text';
import { FieldError } from './TextField';

/** A label above any control of a form, and its error below, as a TextField has them. */
export function LabelledField({ label, error, children }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError text={error} />
    </View>
  );
}
