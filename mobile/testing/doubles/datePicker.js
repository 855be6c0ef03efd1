// The system's date picker as a plain view: `fireEvent(picker, 'valueChange', {}, date)` chooses.
import { createElement } from 'react';
import { View } from 'react-native';

export default function DateTimePicker(props) {
  return createElement(View, { ...props, testID: 'date-picker' });
}
