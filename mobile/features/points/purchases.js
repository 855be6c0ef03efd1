import { create } from 'zustand';
import { inform } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { ApiError } from '../../services/api';
import { hasSignedOutSince, resetAtSignOut, tick } from '../../services/cache/session';
import { errorText } from '../../services/errorText';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { useSession } from '../session/useSession';
import { currentBilling, useProducts } from './catalog';
import { creditPurchases, useCrediting } from './crediting';

export const usePurchases = resetAtSignOut(create(() => ({ buyingSku: null })));

/** Asks the server afresh, so that nobody pays while offline or suspended. */
async function fetchBuyer() {
  const me = await useSession.getState().fetchMe();
  if (me.state === 'suspended') throw new ApiError({ code: 'suspended', until: me.suspendedUntil });
  return me;
}

/** Gives undefined for a product that is no longer on sale. */
async function fetchProduct(billing, sku) {
  const products = await billing.listProducts();
  return products.find((product) => product.storeSku === sku);
}

async function showChange(product) {
  await useProducts.getState().revalidate();
  const terms = product && {
    amount: i18n.t('points.amount', { count: product.points }),
    price: product.priceLabel,
  };
  await inform({
    icon: 'pricetag-outline',
    title: i18n.t('points.changed.title'),
    message: terms ? i18n.t('points.changed.message', terms) : i18n.t('points.changed.gone'),
  });
}

async function pay(shown, askedAt) {
  const billing = await currentBilling();
  const [buyer, product] = await Promise.all([fetchBuyer(), fetchProduct(billing, shown.storeSku)]);
  if (hasSignedOutSince(askedAt)) return;
  if (product?.points !== shown.points || product.priceLabel !== shown.priceLabel) {
    await showChange(product);
    return;
  }

  const { status, receipt } = await billing.purchase(product.storeSku, buyer.purchaseAccountId);
  if (hasSignedOutSince(askedAt)) return;
  if (receipt) await creditPurchases(receipt);
  else if (status === 'pending') useCrediting.setState({ awaitsApproval: true });
}

/** Buys a product on the terms that the member was shown, or not at all. */
export async function buy(shown) {
  if (usePurchases.getState().buyingSku) return;
  const askedAt = tick();
  haptics.tap();
  usePurchases.setState({ buyingSku: shown.storeSku });
  try {
    await pay(shown, askedAt);
  } catch (error) {
    if (hasSignedOutSince(askedAt)) return;
    const text = error instanceof ApiError ? errorText(error) : i18n.t('points.paymentFailed');
    showToast(text, { tone: 'danger' });
  } finally {
    if (!hasSignedOutSince(askedAt)) usePurchases.setState({ buyingSku: null });
  }
}
