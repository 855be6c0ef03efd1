import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { discardLocalReceipts } from '../../services/billing/localBilling';
import { clearMemberStorage } from '../../services/memberStorage';
import { discardTemporaryPhotos } from '../../services/photos/photoFiles';
import { clearPhotoCaches } from '../../services/photos/photoLinks';
import { dismissNotifications } from '../../services/push';
import { createOutboxStorage } from '../chat/storage/outboxStorage';
import { rememberedEmail, useSession } from '../session/useSession';
import { knownAccounts } from './knownAccounts';

/** Removes what the disk holds of a deleted account. Stores in memory empty on `signedOut`. */
async function wipe(memberId) {
  const accounts = await knownAccounts.list();
  const account = accounts.find((known) => known.memberId === memberId);
  if (!account) return;
  await createOutboxStorage(memberId).clear();
  await clearMemberStorage(memberId);
  await discardLocalReceipts(account.purchaseAccountId);
  // These belong to whoever signed in last.
  if (account === accounts[0] && !useSession.getState().me) {
    await Promise.all([rememberedEmail.remove(), clearPhotoCaches(), dismissNotifications()]);
    discardTemporaryPhotos();
    useSession.getState().explainExpiryAsDeletion();
  }
  // Last, so that a wipe that is cut short is finished at the next start.
  await knownAccounts.remove(memberId);
}

const wipeOrRetryLater = (memberId) => wipe(memberId).catch(() => {});

/**
 * An account can be deleted on another phone or on the web page, or here with the reply lost, and
 * a refused token does not say why. So the server is asked. Never throws.
 */
export async function wipeDeletedAccounts() {
  for (const account of await knownAccounts.list()) {
    const answer = await api.post('/auth/deleted', account).catch(() => null);
    if (!answer?.deleted) continue;
    const { me, endAsDeleted } = useSession.getState();
    if (me?.id === account.memberId) endAsDeleted();
    else await wipeOrRetryLater(account.memberId);
  }
}

appEvents.on('signedIn', ({ memberId }) => {
  knownAccounts.add({ memberId, purchaseAccountId: useSession.getState().me.purchaseAccountId });
});

appEvents.on('signedOut', ({ memberId, reason }) => {
  if (reason === 'deleted') wipeOrRetryLater(memberId);
  if (reason === 'expired') wipeDeletedAccounts();
});

appEvents.on('reconnected', () => {
  if (!useSession.getState().me) wipeDeletedAccounts();
});
