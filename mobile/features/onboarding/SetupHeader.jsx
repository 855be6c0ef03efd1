import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { holdBrowserBack } from '../../components/navigation/holdBrowserBack';
import { confirm } from '../../components/overlays/Dialog';
import { Wordmark } from '../../components/Wordmark';
import { useSession } from '../session/useSession';

/** Signing up has no way back, only out. It resumes at the same step on the next sign-in. */
export function SetupHeader() {
  const { t } = useTranslation();
  const signOut = useSession((session) => session.signOut);
  const label = t('settings.signOut.label');

  async function leave() {
    const question = { title: t('settings.signOut.title'), message: t('account.resumeLater') };
    if (await confirm({ ...question, icon: 'log-out-outline', confirmLabel: label })) signOut();
  }

  // The browser's Back would otherwise draw the step again, emptied.
  const onBrowserBack = useEffectEvent(leave);
  useEffect(() => holdBrowserBack(() => onBrowserBack()), []);

  return (
    <TabHeader actions={<IconButton icon="log-out-outline" label={label} onPress={leave} />}>
      <Wordmark compact />
    </TabHeader>
  );
}
