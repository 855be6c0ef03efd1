import { ScrollView, View } from 'react-native';

// A browser shrinks the page for its keyboard. There the library never hears of one, and would
// only add its animations and measuring to every screen that opens.

export function KeyboardProvider({ children }) {
  return children;
}

export function KeyboardAvoidingView({ style, children }) {
  return <View style={style}>{children}</View>;
}

export function KeyboardAwareScrollView({ bottomOffset, ...props }) {
  return <ScrollView {...props} />;
}

export function KeyboardStickyView({ children }) {
  return children;
}

/** A browser scrolls the focused field into view by itself. */
export const focusedField = () => null;
