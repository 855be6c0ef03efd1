import { View } from 'react-native';
import { ChoiceTile } from './ChoiceTile';
import { LabelledField } from './LabelledField';

/** A form's labelled choice among a few tiles. Each of `choices` is `{ value, label, icon }`. */
export function ChoiceField({ label, choices, value, error, onChange }) {
  return (
    <LabelledField label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          // Two equal tiles to a row. One whose label needs more takes a row of its own.
          <View key={choice.value} className="min-w-[48%] grow">
            <ChoiceTile
              icon={choice.icon}
              label={choice.label}
              selected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          </View>
        ))}
      </View>
    </LabelledField>
  );
}
