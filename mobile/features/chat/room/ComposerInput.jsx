import { TextInput } from 'react-native';

/** On a phone, Return starts a new line and only the button sends. */
export function ComposerInput({ onSend, ...props }) {
  return <TextInput multiline {...props} />;
}
