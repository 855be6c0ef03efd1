import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { recoverPurchases, usePurchases } from './purchases';

const KIND_BY_CODE = { purchase_pending: 'pending', receipt_invalid: 'refused' };

/** Says what became of a payment whose points have not arrived. */
export function CreditErrorNotice() {
  const { t } = useTranslation();
  const { creditError, isRecovering } = usePurchases();
  if (!creditError) return null;
  const kind = KIND_BY_CODE[creditError] ?? 'delayed';
  return (
    <Notice
      tone={kind === 'refused' ? 'danger' : 'warning'}
      title={t(`points.creditError.${kind}.title`)}
      message={t(`points.creditError.${kind}.message`)}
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
