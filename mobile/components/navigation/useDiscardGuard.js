import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { i18n } from '../../services/i18n';
import { goBack } from '../Header';
import { confirm } from '../overlays/Dialog';
import { holdBrowserBack } from './holdBrowserBack';

export function confirmDiscard() {
  return confirm({
    icon: 'create-outline',
    destructive: true,
    title: i18n.t('account.discard.title'),
    message: i18n.t('account.discard.message'),
    confirmLabel: i18n.t('account.discard.confirm'),
    cancelLabel: i18n.t('account.discard.keep'),
  });
}

/**
 * While `hasEdits`, asks before the screen is left by any way back, and calls `onDiscard` on a
 * yes. Gives a function that leaves without asking, for after a save.
 */
export function useDiscardGuard(hasEdits, { onDiscard } = {}) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useFocusEffect(useCallback(() => (hasEdits ? holdBrowserBack(goBack) : undefined), [hasEdits]));

  usePreventRemove(hasEdits, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function leaveSaved() {
    isSaved.current = true;
    // The member may have gone already, while the save was on its way.
    if (navigation.isFocused()) goBack();
  };
}
