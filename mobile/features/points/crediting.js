import { create } from 'zustand';
import { RETRYABLE_ERRORS } from '../../../contract/errors';
import { showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { hasSignedOutSince, resetAtSignOut, tick } from '../../services/cache/session';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { createSerialQueue } from '../../services/serialQueue';
import { useSession } from '../session/useSession';
import { currentBilling } from './catalog';

const VOID_REASONS = ['cancelled', 'refunded'];

/**
 *   creditError       the code of what keeps a receipt's points from arriving, or null
 *   awaitsApproval    a payment is pending and has no receipt yet, as with Apple's Ask to Buy
 *   failedTries       checks in a row that could not reach the store or the server
 */
export const useCrediting = resetAtSignOut(
  create(() => ({ isChecking: false, creditError: null, awaitsApproval: false, failedTries: 0 })),
);

/** Gives the code of the credit error, or null. A refused receipt may hide a real payment. */
async function redeem(billing, purchase) {
  const { store, sku, receipt } = purchase;
  try {
    const { credited, balance } = await api.post('/points/verify', { store, sku, receipt });
    useSession.getState().setBalance(balance);
    useCrediting.setState({ awaitsApproval: false });
    if (credited > 0) {
      haptics.success();
      showToast(i18n.t('points.added', { count: credited }));
    }
  } catch (error) {
    if (error.code === 'receipt_used') return null;
    if (!VOID_REASONS.includes(error.reason)) return error.code;
  }
  await billing.finish(purchase).catch(() => {
    // The store will offer the receipt again, and a repeat credits nothing.
  });
  return null;
}

/** Another account's receipt waits, unmentioned, for that member's next sign-in. */
async function listOwnReceipts(billing) {
  const unfinished = await billing.listUnfinished();
  const ownId = useSession.getState().me?.purchaseAccountId;
  return unfinished.filter(({ accountId }) => !accountId || accountId === ownId);
}

async function redeemAll(justBought, askedAt) {
  const billing = await currentBilling();
  const errors = justBought ? [await redeem(billing, justBought)] : [];
  // Said at once, since listing the others may fail too.
  if (errors[0] && !hasSignedOutSince(askedAt)) useCrediting.setState({ creditError: errors[0] });
  for (const purchase of await listOwnReceipts(billing)) {
    if (hasSignedOutSince(askedAt)) break;
    if (purchase.receipt !== justBought?.receipt) errors.push(await redeem(billing, purchase));
  }
  return errors.filter(Boolean);
}

async function check(justBought, askedAt) {
  if (hasSignedOutSince(askedAt)) return;
  useCrediting.setState({ isChecking: true });
  // Null when the receipts could not even be listed. What was said of them then still stands.
  const errors = await redeemAll(justBought, askedAt).catch(() => null);
  if (hasSignedOutSince(askedAt)) return;
  const isRetryable = (code) => code === 'offline' || RETRYABLE_ERRORS.includes(code);
  useCrediting.setState(({ creditError, failedTries }) => ({
    isChecking: false,
    creditError: errors ? (errors[0] ?? null) : creditError,
    failedTries: !errors || errors.some(isRetryable) ? failedTries + 1 : 0,
  }));
}

const enqueue = createSerialQueue();

/**
 * Credits what this member paid for on this device, beginning with the receipt `justBought` if
 * there is one. Checks take turns, so that an older one cannot have the last word. Never throws.
 */
export function creditPurchases(justBought) {
  const askedAt = tick();
  return enqueue(() => check(justBought, askedAt));
}
