// The library's list alone. Its provider drops every tap made during its slide, slides even under
// reduced motion, and on iOS opens a system sheet that would lie outside the protected view.
import ActionGroup from '@expo/react-native-action-sheet/lib/module/ActionSheet/ActionGroup';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, CONTENT_WIDTH } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useIsWide } from '../../hooks/useIsWide';
import { Icon } from '../Icon';
import { CentredPanel, OverlayFrame, Scrim } from './OverlayFrame';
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
  const Panel = useIsWide() ? CentredPanel : BottomPanel;
  const rows = [...actions, { label: t('common.cancel'), icon: 'close' }];
  // The rows have a fixed height, and no setting that limits how far their text grows.
  const fontSize = 16 * Math.min(1, BAR_TEXT_SCALE / useWindowDimensions().fontScale);

  return (
    <OverlayFrame label={title ?? t('common.menu')} onDismiss={close}>
      <Scrim onPress={close}>
        <Panel maxWidth={CONTENT_WIDTH.dialog}>
          <ActionGroup
            title={title}
            options={rows.map(({ label }) => label)}
            icons={rows.map(({ label, icon, destructive }) => (
              <Icon key={label} name={icon} tone={destructive ? 'danger' : 'accent'} />
            ))}
            startIndex={0}
            length={rows.length}
            destructiveButtonIndex={rows.flatMap((row, index) => (row.destructive ? [index] : []))}
            destructiveColor={colors.danger}
            textStyle={{
              color: colors.title,
              fontSize,
              fontWeight: '500',
              marginLeft: -16,
              flexShrink: 1,
            }}
            titleTextStyle={{ color: colors.title, fontWeight: '700', maxWidth: '100%' }}
            containerStyle={{ flexShrink: 1, padding: 8, backgroundColor: colors.card }}
            onSelect={(index) => close(actions[index])}
          />
        </Panel>
      </Scrim>
    </OverlayFrame>
  );
}

function BottomPanel({ children }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      className="mt-auto shrink overflow-hidden rounded-t-3xl bg-card"
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
