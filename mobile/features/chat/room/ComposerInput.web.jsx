import { TextInput } from 'react-native';

/** What Safari reports, after the composition has ended, for the key that ended it. */
const HANDLED_BY_INPUT_METHOD = 229;
const GROW_WITH_TEXT = { fieldSizing: 'content', outlineStyle: 'none' };

/** Enter sends, unless Shift is down or it only finishes a syllable. */
export function ComposerInput({ onSend, ...props }) {
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === HANDLED_BY_INPUT_METHOD) return;
    event.preventDefault();
    onSend();
  }
  return (
    <TextInput multiline rows={1} style={GROW_WITH_TEXT} onKeyPress={sendOnEnter} {...props} />
  );
}
