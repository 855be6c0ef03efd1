import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { keepCapturesBlocked } from '../../services/capture/captureBlocking';
import { onScreenshot } from '../../services/capture/platformDefences';
import { Coverable } from '../overlays/Coverable';
import { ScreenshotBlur } from './ScreenshotBlur';
import { UnprotectedCover } from './UnprotectedCover';

/** Draws `children` only while captures are blocked. Screens, overlays and toasts are all inside. */
export function CaptureGuard({ children }) {
  // Not in a store: a root that is mounted again may be in a new, unprotected window.
  const [isBlocking, setBlocking] = useState(false);
  const [hasEverBlocked, setEverBlocked] = useState(false);
  const [wasCaptured, setCaptured] = useState(false);
  if (isBlocking && !hasEverBlocked) setEverBlocked(true);
  const isCovered = !isBlocking || wasCaptured;

  useEffect(() => keepCapturesBlocked(setBlocking), []);
  useEffect(() => onScreenshot(() => setCaptured(true)), []);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* Once drawn, the app stays mounted under a cover, so that nothing typed is lost. */}
      <Coverable isCovered={isCovered}>{hasEverBlocked ? children : null}</Coverable>
      {wasCaptured ? <ScreenshotBlur onDismiss={() => setCaptured(false)} /> : null}
      {isBlocking ? null : <UnprotectedCover />}
    </>
  );
}
