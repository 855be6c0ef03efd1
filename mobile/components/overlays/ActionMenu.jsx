import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { Icon } from '../Icon';
import { OverlayFrame } from './OverlayFrame';
import { showOverlay } from './OverlayHost';

/**
 * Offers `actions`, each `{ label, icon, destructive, onPress }`, and Cancel. False entries are
 * left out. Resolves with what the chosen action's `onPress` gives, once the menu has closed.
 */
export async function showActionMenu({ title, actions }) {
  const chosen = await showOverlay(ActionMenu, { title, actions: actions.filter(Boolean) });
  return chosen?.onPress();
}

function ActionMenu({ title, actions, close }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  const open = useEffectEvent(() => {
    const rows = [...actions, { label: t('common.cancel'), icon: 'close' }];
    const options = {
      title,
      options: rows.map(({ label }) => label),
      icons: rows.map(({ label, icon, destructive }) => (
        <Icon key={label} name={icon} tone={destructive ? 'danger' : 'accent'} />
      )),
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: rows.flatMap((row, index) => (row.destructive ? [index] : [])),
      destructiveColor: colors.danger,
      textStyle: { color: colors.title, fontWeight: '500', marginLeft: -16 },
      titleTextStyle: { color: colors.title, fontWeight: '700' },
      containerStyle: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: CONTENT_WIDTH.narrow,
        padding: 8,
        paddingBottom: insets.bottom + 8,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        backgroundColor: colors.card,
      },
    };
    sheetRef.current.showActionSheetWithOptions(options, (index) => close(actions[index]));
  });
  useEffect(() => open(), []);

  return (
    <OverlayFrame label={title ?? t('common.menu')} onDismiss={close}>
      {/* The system's own sheet on iOS would lie outside the protected view. */}
      <ActionSheetProvider ref={sheetRef} useCustomActionSheet useNativeDriver={false}>
        <View />
      </ActionSheetProvider>
    </OverlayFrame>
  );
}
