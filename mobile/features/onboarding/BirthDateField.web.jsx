import { useColorScheme } from 'react-native';
import { Text } from '../../components/Text';

/** The browser's own date field, since the phones' picker draws nothing here. */
export function BirthDateField({ label, value, onChange, onSubmit }) {
  return (
    // The Text lends it the app's typeface.
    <Text>
      <input
        type="date"
        autoComplete="bday"
        aria-label={label}
        value={value}
        // Keeps the year to four digits.
        max="9999-12-31"
        className="min-h-12 w-full rounded-lg border border-line bg-field px-3 font-[inherit] text-[16px] text-title outline-none focus:border-accent"
        style={{ colorScheme: useColorScheme() }}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && onSubmit()}
      />
    </Text>
  );
}
