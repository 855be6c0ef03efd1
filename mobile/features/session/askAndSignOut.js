import { confirm } from '../../components/overlays/Dialog';
import { i18n } from '../../services/i18n';
import { useSession } from './useSession';

/** `message` says what signing out keeps or loses. */
export function confirmSignOut({ message, destructive }) {
  return confirm({
    icon: 'log-out-outline',
    title: i18n.t('settings.signOut.title'),
    message,
    destructive,
    confirmLabel: i18n.t('settings.signOut.label'),
  });
}

export async function askAndSignOut(question) {
  if (await confirmSignOut(question)) useSession.getState().signOut();
}
