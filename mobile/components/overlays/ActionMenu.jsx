// The library's list alone, which is not public API, so package.json pins its version. The public
// provider slides even under reduced motion, drops every tap made meanwhile, and wraps the rows in
// one touchable, which VoiceOver takes for a single element.
import ActionGroup from '@expo/react-native-action-sheet/lib/module/ActionSheet/ActionGroup';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, CONTENT_WIDTH } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useIsWide } from '../../hooks/useIsWide';
import { IconDisc } from '../Icon';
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
  const Panel = useIsWide() ? CentredPanel : BottomPanel;
  return (
    <OverlayFrame label={title ?? t('common.menu')} onDismiss={close}>
      <Scrim onPress={close}>
        <Panel maxWidth={CONTENT_WIDTH.dialog}>
          <Rows
            title={title}
            rows={[...actions, { label: t('common.cancel'), icon: 'close', tone: 'neutral' }]}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            onSelect={(index) => close(actions[index])}
          />
        </Panel>
      </Scrim>
    </OverlayFrame>
  );
}

function Rows({ title, rows, maxFontSizeMultiplier, onSelect }) {
  const colors = useColors();
  // The library's rows have a fixed height, and no setting that limits how far their text grows.
  const fontSize = 16 * Math.min(1, maxFontSizeMultiplier / useWindowDimensions().fontScale);
  const text = { color: colors.title, fontSize };
  return (
    <ActionGroup
      title={title}
      options={rows.map(({ label }) => label)}
      icons={rows.map(({ label, icon, tone, destructive }) => (
        <IconDisc key={label} name={icon} tone={destructive ? 'danger' : tone} />
      ))}
      startIndex={0}
      length={rows.length}
      destructiveButtonIndex={rows.flatMap((row, index) => (row.destructive ? [index] : []))}
      destructiveColor={colors.danger}
      textStyle={{ ...text, fontWeight: '600', marginLeft: -4, flexShrink: 1 }}
      titleTextStyle={{ ...text, fontWeight: '700', maxWidth: '100%', overflow: 'hidden' }}
      containerStyle={{
        flexShrink: 1,
        paddingHorizontal: 4,
        paddingTop: title ? 0 : 12,
        paddingBottom: 12,
        backgroundColor: colors.card,
      }}
      onSelect={onSelect}
    />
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
