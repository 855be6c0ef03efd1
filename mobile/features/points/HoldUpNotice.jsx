import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { recoverPurchases, usePurchases } from './purchases';

const KIND_BY_CODE = { purchase_pending: 'pending', receipt_invalid: 'refused' };

/** Says what became of a payment whose points have not arrived. */
export function HoldUpNotice() {
  const { t } = useTranslation();
  const { holdUp, isRecovering } = usePurchases();
  if (!holdUp) return null;
  const kind = KIND_BY_CODE[holdUp] ?? 'delayed';
  return (
    <Notice
      tone={kind === 'refused' ? 'danger' : 'warning'}
      title={t(`points.holdUp.${kind}.title`)}
      message={t(`points.holdUp.${kind}.message`)}
    >
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('points.checkAgain')}
        busy={isRecovering}
        onPress={() => recoverPurchases()}
      />
    </Notice>
  );
}
