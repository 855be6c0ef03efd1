import { View } from 'react-native';
import { ChoiceTile } from './ChoiceTile';
import { Text } from './Text';
import { FieldError } from './TextField';

// A tile whose label needs more takes a row of its own.
const TWO_TO_A_ROW = { flexGrow: 1, minWidth: '48%' };

/** A form's labelled choice among a few tiles. Each of `choices` is `{ value, label, icon }`. */
export function ChoiceField({ label, choices, value, error, onChange }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <ChoiceTile
            key={choice.value}
            icon={choice.icon}
            label={choice.label}
            selected={choice.value === value}
            style={TWO_TO_A_ROW}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
      <FieldError text={error} />
    </View>
  );
}
