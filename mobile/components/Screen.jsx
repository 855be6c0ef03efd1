import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, GUTTER } from '../constants/layout';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { useToastsAbove } from './overlays/Toast';

const FILL = { flex: 1 };
const GROUNDS = { page: 'bg-page', chatPage: 'bg-chat-page' };
/** Keeps a focused field's error and counter above the keyboard too. */
const ROOM_UNDER_FIELD = 48;

/**
 * The frame of every screen: safe areas, a capped width, the "Offline" banner, and content
 * and footer that stay clear of the keyboard.
 *
 *   header   a TabHeader or a BackHeader
 *   scroll   children scroll, inside the gutter and 16 apart; leave it out around a list
 *   footer   stays at the bottom, inside the gutter: a main button or a composer
 *   width    'narrow', 'regular' or 'wide'
 */
export function Screen({
  header,
  footer,
  scroll = false,
  width = 'regular',
  ground = 'page',
  showsOffline = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const Body = scroll ? ScrollingBody : FixedBody;
  return (
    <View
      className={`flex-1 ${GROUNDS[ground]}`}
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className="w-full flex-1 self-center"
        style={{ maxWidth: CONTENT_WIDTH[width], paddingTop: insets.top }}
      >
        {header}
        {showsOffline ? <OfflineBanner /> : null}
        <Body
          homeBarHeight={insets.bottom}
          footer={
            footer ? (
              <View className={GROUNDS[ground]} style={{ paddingBottom: insets.bottom }}>
                <Footer>{footer}</Footer>
              </View>
            ) : null
          }
        >
          {children}
        </Body>
      </View>
    </View>
  );
}

function Footer({ children }) {
  return (
    <View testID="footer" className="gap-2 px-4 pb-3 pt-2" onLayout={useToastsAbove()}>
      {children}
    </View>
  );
}

/**
 * Its parent starts at the top of the window, so its own layout tells how much the keyboard covers.
 * `automaticOffset` would measure in the window: that fails while a screen slides in, and lays out
 * without end for a hidden screen that has been moved far below the window.
 */
function FixedBody({ footer, homeBarHeight, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -homeBarHeight : 0}
      style={FILL}
    >
      <View className="flex-1">{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({ footer, homeBarHeight, children }) {
  const scrollRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = useBottomClearance();
  useScrollToTop(scrollRef);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={FILL}
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? GUTTER : clearance }}
      >
        <View className="grow gap-4 px-4 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: homeBarHeight }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
