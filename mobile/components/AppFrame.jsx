import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColors } from '../hooks/useColors';
import { restoreLanguage } from '../services/i18n';
import { CaptureGuard } from './capture/CaptureGuard';
import { DoubleTapShield } from './DoubleTapShield';
import { KeyboardProvider } from './keyboard';
import { OverlayHost } from './overlays/OverlayHost';
import { ToastHost } from './overlays/Toast';

SplashScreen.preventAutoHideAsync();

/** What every screen stands on: gestures, the keyboard, the scheme, capture blocking, overlays and toasts. */
export function AppFrame({ children }) {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => {
    Promise.allSettled([restoreLanguage(), Ionicons.loadFont()]).then(SplashScreen.hideAsync);
  }, []);

  useEffect(() => {
    setBackgroundColorAsync(page);
  }, [page]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <DoubleTapShield>
            <CaptureGuard>
              <OverlayHost>{children}</OverlayHost>
              <ToastHost />
            </CaptureGuard>
          </DoubleTapShield>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
