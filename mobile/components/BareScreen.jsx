import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A scrolling page for when the app itself cannot be shown: it needs no navigator or keyboard. */
export function BareScreen({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
    </View>
  );
}
