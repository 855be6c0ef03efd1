import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../Header';
import { confirm } from '../overlays/Dialog';
import { holdBrowserBack } from './holdBrowserBack';

/**
 * While `hasEdits`, asks before the screen is left by any way back. Gives a function that leaves
 * without asking, for after a save.
 */
export function useDiscardGuard(hasEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useFocusEffect(useCallback(() => (hasEdits ? holdBrowserBack(goBack) : undefined), [hasEdits]));

  usePreventRemove(hasEdits, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        icon: 'create-outline',
        destructive: true,
        title: t('account.discard.title'),
        message: t('account.discard.message'),
        confirmLabel: t('account.discard.confirm'),
        cancelLabel: t('account.discard.keep'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leaveSaved() {
    isSaved.current = true;
    // The member may have gone already, while the save was on its way.
    if (navigation.isFocused()) goBack();
  };
}
