import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH } from '../../constants/layout';
import { Button } from '../Button';
import { CentredText } from '../CentredText';
import { IconDisc } from '../Icon';
import { CentredPanel, OverlayFrame, Scrim } from './OverlayFrame';
import { showOverlay } from './OverlayHost';

// With large text the words scroll. The buttons do only once they would leave less than this for
// the margins and a title. A `minHeight` on the words would stop Yoga from shrinking either list.
const LEAST_ROOM_BESIDE_BUTTONS = 186;

/** For a dialog of a feature's own, drawn through `showOverlay`; `children` end in its buttons. */
export function Dialog({ icon, destructive = false, title, message, onDismiss, children }) {
  const height = useWindowDimensions().height - useSafeAreaInsets().top;
  return (
    <OverlayFrame label={title} onDismiss={onDismiss}>
      <Scrim onPress={onDismiss}>
        <CentredPanel maxWidth={CONTENT_WIDTH.dialog}>
          <ScrollView contentContainerClassName="items-center gap-2 px-6 pt-6">
            {icon ? (
              <IconDisc name={icon} size={56} tone={destructive ? 'danger' : 'accent'} />
            ) : null}
            <CentredText variant="section">{title}</CentredText>
            {message ? <CentredText>{message}</CentredText> : null}
          </ScrollView>
          <ScrollView
            testID="dialog-buttons"
            className="mt-5"
            style={{ flexShrink: 0, maxHeight: height - LEAST_ROOM_BESIDE_BUTTONS }}
            contentContainerClassName="gap-2 px-6 pb-6"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </CentredPanel>
      </Scrim>
    </OverlayFrame>
  );
}

function Question({ confirmLabel, cancelLabel, canCancel, close, ...dialog }) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog} onDismiss={() => close(false)}>
      <Button
        label={confirmLabel ?? t('common.ok')}
        variant={dialog.destructive ? 'danger' : 'primary'}
        onPress={() => close(true)}
      />
      {canCancel ? (
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => close(false)}
        />
      ) : null}
    </Dialog>
  );
}

/** Takes `{ title, message, icon, confirmLabel, cancelLabel, destructive }`; true for a yes. */
export async function confirm(options) {
  return (await showOverlay(Question, { ...options, canCancel: true })) === true;
}

/** Takes `{ title, message, icon, confirmLabel }`, and resolves when it has been closed. */
export async function inform(options) {
  await showOverlay(Question, options);
}
