import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_MESSAGE_COST } from '../../../contract/limits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ErrorView, LoadingView } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { useOnReturn } from '../../hooks/useOnReturn';
import { useIsOffline } from '../../services/connectivity';
import { errorText } from '../../services/errorText';
import { useSession } from '../session/useSession';
import { useBilling, useProducts } from './catalog';
import { buy, usePurchases } from './purchases';

/** Why nothing can be bought just now, in words; null when something can. */
function useObstacle(billingKind) {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  const isOffline = useIsOffline();
  if (billingKind === 'none') return t('points.unavailable');
  if (me?.state === 'suspended') return errorText({ code: 'suspended', until: me.suspendedUntil });
  return isOffline ? t('points.needsConnection') : null;
}

function ProductRow({ product, disabled }) {
  const { t } = useTranslation();
  const buyingSku = usePurchases((purchases) => purchases.buyingSku);
  const amount = t('points.amount', { count: product.points });
  const chats = Math.floor(product.points / FIRST_MESSAGE_COST);
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-3">
      <IconDisc name="diamond-outline" />
      <View className="shrink grow">
        <Text variant="strong">{amount}</Text>
        {chats > 0 ? <Text variant="secondary">{t('points.chats', { count: chats })}</Text> : null}
      </View>
      <Button
        compact
        label={product.priceLabel}
        aria-label={t('points.buyProduct', { amount, price: product.priceLabel })}
        className="min-w-24"
        busy={buyingSku === product.storeSku}
        disabled={disabled || buyingSku !== null}
        onPress={() => buy(product)}
      />
    </Card>
  );
}

export function ProductList() {
  const { t } = useTranslation();
  const { items, status, error, load, refresh } = useProducts();
  const isTeen = useSession((session) => session.me?.ageGroup === 'teen');
  const billingKind = useBilling(({ billing }) => billing?.kind);
  const obstacle = useObstacle(billingKind);
  useOnReturn(load);

  if (status === 'loading') return <LoadingView />;
  if (status === 'error') return <ErrorView error={error} onRetry={refresh} />;
  if (items.length === 0) return <Notice message={t('points.nothingOnSale')} />;
  return (
    <>
      {obstacle ? <Notice tone="warning" message={obstacle} /> : null}
      {isTeen ? <Notice icon="people" message={t('points.guardianMayCancel')} /> : null}
      {items.map((product) => (
        <ProductRow key={product.id} product={product} disabled={obstacle !== null} />
      ))}
      {billingKind === 'demo' ? (
        <Text variant="caption" className="px-1">
          {t('points.demoStore')}
        </Text>
      ) : null}
    </>
  );
}
