import { create } from 'zustand';
import { showToast } from '../../components/overlays/Toast';
import { ApiError, api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { errorText } from '../../services/errorText';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { useSession } from '../session/useSession';
import { currentBilling } from './catalog';

const IDLE = { buyingSku: null, isRecovering: false, creditError: null };

/** `creditError` is the error code that keeps a payment's points from arriving, or null. */
export const usePurchases = create(() => IDLE);

const signedInId = () => useSession.getState().me?.id;

/** Gives the code of what held the receipt up, or null. It is finished only once credited. */
async function redeem(billing, receipt) {
  try {
    const { credited, balance } = await api.post('/points/verify', receipt);
    useSession.getState().setBalance(balance);
    if (credited > 0) {
      haptics.success();
      showToast(i18n.t('points.added', { count: credited }));
    }
  } catch (error) {
    // Another account's receipt waits, unmentioned, for that member's next sign-in.
    return error.code === 'receipt_used' ? null : error.code;
  }
  await billing.finish(receipt).catch(() => {
    // The points are in. The store will offer the receipt again, and a repeat credits nothing.
  });
  return null;
}

/** Asks the server afresh, so that nobody pays while offline or suspended. */
async function fetchBuyer() {
  const me = await api.get('/me');
  useSession.getState().setMe(me);
  if (me.state === 'suspended') throw new ApiError({ code: 'suspended', until: me.suspendedUntil });
  return me;
}

async function payAndRedeem(sku) {
  const billing = await currentBilling();
  const buyer = await fetchBuyer();
  const { status, receipt } = await billing.purchase(sku, buyer.purchaseAccountId);
  if (status === 'cancelled') return null;
  return status === 'pending' ? 'purchase_pending' : redeem(billing, receipt);
}

export async function buy(sku) {
  if (usePurchases.getState().buyingSku) return;
  const memberId = signedInId();
  haptics.tap();
  usePurchases.setState({ buyingSku: sku });
  try {
    const creditError = await payAndRedeem(sku);
    if (creditError && signedInId() === memberId) usePurchases.setState({ creditError });
  } catch (error) {
    if (signedInId() !== memberId) return;
    const text = error instanceof ApiError ? errorText(error) : i18n.t('points.paymentFailed');
    showToast(text, { tone: 'danger' });
  } finally {
    usePurchases.setState({ buyingSku: null });
  }
}

/** Credits what was paid for on this device and never finished. Never throws. */
export async function recoverPurchases() {
  const memberId = signedInId();
  usePurchases.setState({ isRecovering: true });
  try {
    const billing = await currentBilling();
    let creditError = null;
    for (const receipt of await billing.listUnfinished()) {
      creditError = (await redeem(billing, receipt)) ?? creditError;
    }
    if (signedInId() === memberId) usePurchases.setState({ creditError });
  } catch {
    // The store or the server is out of reach. The receipts stay for the next try.
  } finally {
    usePurchases.setState({ isRecovering: false });
  }
}

appEvents.on('signedOut', () => usePurchases.setState(IDLE));
