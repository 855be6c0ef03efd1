import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { afterPaint } from '../services/afterPaint';

/**
 * Runs `effect`, from `useCallback`, each time the screen has come to the front and been drawn, and
 * cleans up after it when the screen is left. The router's `useFocusEffect` runs before that frame,
 * and draws the screen a second time as it opens.
 */
export function useOnceShown(effect) {
  const navigation = useNavigation();

  useEffect(() => {
    let stop = null;
    function arrive() {
      stop ??= afterPaint(effect);
    }
    function leave() {
      stop?.();
      stop = null;
    }

    if (navigation.isFocused()) arrive();
    const ignoreFocus = navigation.addListener('focus', arrive);
    const ignoreBlur = navigation.addListener('blur', leave);
    return () => {
      ignoreFocus();
      ignoreBlur();
      leave();
    };
  }, [navigation, effect]);
}
