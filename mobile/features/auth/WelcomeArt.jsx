import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { FLOATING_SHADOW, GUTTER } from '../../constants/layout';

/** The picture is laid out at this size, then scaled to the room that the screen leaves it. */
const DRAWN = { width: 350, height: 290 };
const SCALE = { least: 0.55, most: 1.2 };

const PORTRAITS = [
  { source: require('../../assets/images/welcome-left.webp'), left: 12, top: 66, tilt: -9 },
  { source: require('../../assets/images/welcome-right.webp'), left: 214, top: 66, tilt: 9 },
  { source: require('../../assets/images/welcome-middle.webp'), left: 99, top: 42, isFront: true },
];

export function WelcomeArt() {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);

  function fitInto({ nativeEvent: { layout } }) {
    setScale(
      Math.min((layout.width - 2 * GUTTER) / DRAWN.width, layout.height / DRAWN.height, SCALE.most),
    );
  }

  return (
    <View
      aria-hidden
      className="-mx-4 grow items-center justify-center overflow-hidden"
      style={{ minHeight: DRAWN.height * SCALE.least }}
      onLayout={fitInto}
    >
      <View className="absolute" style={[DRAWN, { transform: [{ scale }] }]}>
        <View className="absolute left-[35px] top-[5px] h-[280px] w-[280px] rounded-full bg-disc" />
        {PORTRAITS.map((portrait) => (
          <Portrait key={portrait.left} {...portrait} />
        ))}
        <Bubble className="left-2 top-4 rounded-tl bg-card" text={t('account.welcome.hello')} />
        <Bubble
          className="bottom-4 right-2 rounded-tr bg-primary"
          tone="onPrimary"
          text={t('account.welcome.reply')}
        />
      </View>
    </View>
  );
}

function Portrait({ source, left, top, tilt = 0, isFront = false }) {
  const width = isFront ? 142 : 114;
  return (
    <View
      className="absolute rounded-[20px] bg-card p-[5px]"
      style={{ ...FLOATING_SHADOW, left, top, transform: [{ rotate: `${tilt}deg` }] }}
    >
      <Image
        source={source}
        accessibilityLabel=""
        draggable={false}
        style={{ width, height: width * 1.28, borderRadius: 15 }}
      />
    </View>
  );
}

function Bubble({ text, tone, className }) {
  return (
    <View className={`absolute rounded-[18px] px-4 py-2.5 ${className}`} style={FLOATING_SHADOW}>
      <Text variant="label" tone={tone} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}
