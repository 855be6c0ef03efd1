import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { appEvents } from '../../services/appEvents';
import { shieldLastTouch } from '../DoubleTapShield';
import { Coverable } from './Coverable';
import { rememberFocus } from './overlayInput';
import { hideToast } from './Toast';

const useOverlays = create(() => ({ overlays: [] }));
let lastKey = 0;

/**
 * Draws `<Component {...props} close={close} />` over the app, inside the app's own window,
 * where capture blocking covers it. Resolves with what `close` is called with, or with
 * undefined when the session ends first. The component draws a Sheet, a Dialog or the like.
 */
export function showOverlay(Component, props) {
  const restoreFocus = rememberFocus();
  shieldLastTouch();
  Keyboard.dismiss();
  // It could lie over the new overlay's buttons.
  hideToast();
  lastKey += 1;
  const key = lastKey;
  return new Promise((resolve) => {
    function close(result) {
      shieldLastTouch();
      useOverlays.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.key !== key),
      }));
      restoreFocus();
      resolve(result);
    }
    useOverlays.setState(({ overlays }) => ({
      overlays: [...overlays, { key, Component, props, close }],
    }));
  });
}

export function closeAllOverlays() {
  for (const { close } of useOverlays.getState().overlays) close();
}

appEvents.on('signedOut', closeAllOverlays);

export function OverlayHost({ children }) {
  const { overlays } = useOverlays();
  return (
    <>
      <Coverable isCovered={overlays.length > 0}>{children}</Coverable>
      {overlays.map(({ key, Component, props, close }, depth) => (
        <Coverable key={key} isCovered={depth < overlays.length - 1}>
          <Component {...props} close={close} />
        </Coverable>
      ))}
    </>
  );
}
