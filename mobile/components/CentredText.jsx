import { Text } from './Text';

/** A few centred lines of even length, so that no word is left alone on the last. */
export function CentredText({ className = '', ...props }) {
  return (
    <Text
      textBreakStrategy="balanced"
      className={`text-center web:text-balance ${className}`}
      {...props}
    />
  );
}
