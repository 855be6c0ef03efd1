import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../../components/FadeIn';
import { Avatar } from '../../components/photos/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BAR_TEXT_SCALE, CONTENT_WIDTH, FLOATING_SHADOW } from '../../constants/layout';
import { useMember } from '../../hooks/useRecords';
import { nameOf } from '../../services/memberName';
import { hideBanner, useBanner } from './arrivals';
import { roomRoute } from './openConversation';

const SHOWN_MS = 4500;
/** A tap this soon after the banner came was aimed at what lies under it. */
const UNNOTICED_MS = 500;
/** Leaves the header's Back button and its action free. */
const BESIDE_HEADER_BUTTONS = { left: 64, right: 64 };
const FRAME = { width: '100%', maxWidth: CONTENT_WIDTH.dialog };

/**
 * Shows a message for a room that is not on screen. It lies over the header's title, away from the
 * composer and every field, and under dialogs, sheets and the screenshot blur.
 */
export function MessageBanner() {
  const message = useBanner((state) => state.message);
  const top = useSafeAreaInsets().top + 6;
  if (!message) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center"
      style={{ top, ...BESIDE_HEADER_BUTTONS }}
    >
      <Banner key={message.roomId} message={message} />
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
  const preview = message.text ?? t('chat.photo');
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
          <Text
            variant="label"
            tone="onInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {name}
          </Text>
          <Text
            variant="secondary"
            tone="onInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {preview}
          </Text>
        </View>
      </Touchable>
    </FadeIn>
  );
}
