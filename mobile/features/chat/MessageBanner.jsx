import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../../components/FadeIn';
import { Avatar } from '../../components/photos/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FLOATING_SHADOW, GUTTER } from '../../constants/layout';
import { useMember } from '../../hooks/useRecords';
import { nameOf } from '../../services/memberName';
import { hideBanner, useBanner, useWideAction } from './arrivals';
import { roomRoute } from './openConversation';
import { messageText } from './wording';

const SHOWN_MS = 4500;
/** A tap this soon after the banner came was aimed at what lies under it. */
const UNNOTICED_MS = 500;
const BESIDE_ICON_BUTTON = 64;
const GAP = 8;
const FRAME = { width: '100%', maxWidth: 340 };

/**
 * Shows a message for a room that is not on screen. It lies over the header's title, away from the
 * composer and every field, and under dialogs, sheets and the screenshot blur.
 */
export function MessageBanner() {
  const message = useBanner((state) => state.message);
  if (!message) return null;
  return (
    <OverHeaderTitle>
      <Banner key={message.roomId} message={message} />
    </OverHeaderTitle>
  );
}

/** Leaves the header's Back button, which a tab does not have, and its action free. */
function OverHeaderTitle({ children }) {
  const top = useSafeAreaInsets().top + 6;
  const isOnTab = useSegments().includes('(tabs)');
  const actionWidth = useWideAction(({ width }) => (isOnTab ? width : 0));
  const left = isOnTab ? GUTTER - GAP : BESIDE_ICON_BUTTON;
  const right = Math.max(BESIDE_ICON_BUTTON, GUTTER + actionWidth + GAP);
  return (
    <View pointerEvents="box-none" className="absolute items-center" style={{ top, left, right }}>
      {children}
    </View>
  );
}

function Banner({ message }) {
  const { t } = useTranslation();
  const sender = useMember(message.senderId);
  const isAlreadyInView = ['/chats', `/room/${message.roomId}`].includes(usePathname());
  const [takesTaps, setTakesTaps] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setTakesTaps(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(hideBanner, isAlreadyInView ? 0 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, isAlreadyInView]);

  if (isAlreadyInView || !sender) return null;
  const name = nameOf(sender);
  const preview = messageText(message);
  return (
    <FadeIn pointerEvents={takesTaps ? 'auto' : 'none'} style={FRAME}>
      <Touchable
        testID="message-banner"
        label={`${t('chat.newMessageFrom', { name })}: ${preview}`}
        className="flex-row items-center gap-2.5 rounded-full bg-inverse py-1.5 pl-2 pr-5"
        style={FLOATING_SHADOW}
        onPress={() => router.navigate(roomRoute(message.roomId))}
      >
        <Avatar photo={sender.photo} size={36} />
        <View className="flex-1">
          <Text capped variant="label" tone="onInverse" numberOfLines={1}>
            {name}
          </Text>
          <Text capped variant="secondary" tone="onInverse" numberOfLines={1}>
            {preview}
          </Text>
        </View>
      </Touchable>
    </FadeIn>
  );
}
