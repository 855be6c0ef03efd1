import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, GUTTER } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CentredPanel, OverlayFrame, Scrim } from './OverlayFrame';
import { useFieldInView } from './useFieldInView';

const SLIDE = { duration: 220 };
const SHEET_RADIUS = 24;

/**
 * A bottom sheet, or a centred dialog in a wide window, drawn through `showOverlay`. Its
 * children scroll, 16 apart. `onClose` may ask a question first and leave the sheet open.
 */
export function Sheet({ title, onClose, children }) {
  const Panel = useIsWide() ? WidePanel : SlidingPanel;
  const { scrollProps, contentRef } = useFieldInView();
  return (
    <OverlayFrame label={title} onDismiss={onClose}>
      <Scrim onPress={onClose}>
        <Panel scrollProps={scrollProps} onClose={onClose}>
          <View ref={contentRef} collapsable={false}>
            <SheetHeader title={title} onClose={onClose} />
            <View className="gap-4 p-4">{children}</View>
          </View>
        </Panel>
      </Scrim>
    </OverlayFrame>
  );
}

function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-line p-2">
      <IconButton icon="close" tone="plain" label={t('common.close')} onPress={() => onClose()} />
      <Text capped role="heading" variant="strong" className="mr-11 flex-1 text-center">
        {title}
      </Text>
    </View>
  );
}

function WidePanel({ scrollProps, children }) {
  return (
    <CentredPanel maxWidth={CONTENT_WIDTH.narrow}>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        {children}
      </ScrollView>
    </CentredPanel>
  );
}

function SlidingPanel({ scrollProps, onClose, children }) {
  const sheetRef = useRef(null);
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;

  async function afterSwipingDown() {
    await onClose();
    sheetRef.current?.expand();
  }

  return (
    <View pointerEvents="box-none" className="flex-1">
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        // Otherwise a screen reader takes the whole sheet for one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        topInset={GUTTER}
        handleComponent={Handle}
        backgroundComponent={Background}
        backgroundStyle={{ backgroundColor: colors.card }}
        onClose={afterSwipingDown}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          {...scrollProps}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Handle() {
  return <View className="mt-2 h-1 w-9 self-center rounded-full bg-idle" />;
}

function Background({ style }) {
  const corners = { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS };
  return <View pointerEvents="none" style={[style, corners]} />;
}
