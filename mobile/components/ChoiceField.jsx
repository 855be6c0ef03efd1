import { View } from 'react-native';
import { ChoiceTile } from './ChoiceTile';
import { LabelledField } from './LabelledField';

// Two equal tiles to a row. One whose label needs more takes a row of its own.
const NARROWEST_TILE = { minWidth: 120 };

/** A form's labelled choice among a few tiles. Each of `choices` is `{ value, label, icon }`. */
export function ChoiceField({ label, choices, value, error, onChange }) {
  return (
    <LabelledField label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <View key={choice.value} className="min-w-[45%] grow">
            <ChoiceTile
              icon={choice.icon}
              label={choice.label}
              selected={choice.value === value}
              style={NARROWEST_TILE}
              onPress={() => onChange(choice.value)}
            />
          </View>
        ))}
      </View>
    </LabelledField>
  );
}
