import { confirm } from '../../components/overlays/Dialog';
import { i18n } from '../../services/i18n';
import { useSession } from './useSession';

/** `message` says what signing out keeps or loses. */
export async function askAndSignOut({ message, destructive }) {
  const isSure = await confirm({
    icon: 'log-out-outline',
    title: i18n.t('settings.signOut.title'),
    message,
    destructive,
    confirmLabel: i18n.t('settings.signOut.label'),
  });
  if (isSure) useSession.getState().signOut();
}
