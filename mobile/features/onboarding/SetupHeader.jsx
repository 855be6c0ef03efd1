import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { holdBrowserBack } from '../../components/navigation/holdBrowserBack';
import { showOverlay } from '../../components/overlays/OverlayHost';
import { Wordmark } from '../../components/Wordmark';
import { i18n } from '../../services/i18n';
import { DeleteAccountSheet } from '../deletion/DeleteAccountSheet';
import { askAndSignOut } from '../session/askAndSignOut';

const leave = () => askAndSignOut({ message: i18n.t('account.resumeLater') });

/** Signing up has no way back, only out. It resumes at the same step on the next sign-in. */
export function SetupHeader() {
  const { t } = useTranslation();
  const actions = (
    <>
      <IconButton
        icon="trash-outline"
        label={t('deletion.title')}
        onPress={() => showOverlay(DeleteAccountSheet)}
      />
      <IconButton icon="log-out-outline" label={t('settings.signOut.label')} onPress={leave} />
    </>
  );

  // The browser's Back would otherwise draw the step again, emptied.
  useEffect(() => holdBrowserBack(leave), []);

  return (
    <TabHeader actions={actions}>
      <Wordmark compact />
    </TabHeader>
  );
}
