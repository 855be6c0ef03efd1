import { create } from 'zustand';
import { confirm } from '../../components/overlays/Dialog';
import { connectBilling } from '../../services/billing';
import { cachedList } from '../../services/cache/lists';
import { resetAtSignOut } from '../../services/cache/session';
import { i18n } from '../../services/i18n';

/** `billing` is null until the server has said which mode it runs in. */
export const useBilling = resetAtSignOut(create(() => ({ billing: null })));

export const useProducts = cachedList('/points/products', {
  async fetchPage() {
    const billing = await currentBilling();
    return { items: await billing.listProducts(), nextCursor: null };
  },
});

function confirmPayment(sku) {
  const { points, priceLabel } = useProducts.getState().items.find((item) => item.storeSku === sku);
  return confirm({
    icon: 'card-outline',
    title: i18n.t('points.amount', { count: points }),
    message: i18n.t('points.demoPayment', { price: priceLabel }),
    confirmLabel: i18n.t('points.buy'),
  });
}

export async function currentBilling() {
  if (!useBilling.getState().billing) {
    const connected = await connectBilling({ confirmPayment });
    // Recovery and the shop may both be connecting; the first to finish serves both.
    useBilling.setState(({ billing }) => ({ billing: billing ?? connected }));
  }
  return useBilling.getState().billing;
}
