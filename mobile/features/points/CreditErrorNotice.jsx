import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { creditPurchases, useCrediting } from './crediting';

const KIND_BY_CODE = { purchase_pending: 'pending', receipt_invalid: 'refused' };

/** Says what became of a payment whose points have not arrived. */
export function CreditErrorNotice() {
  const { t } = useTranslation();
  const { creditError, awaitsApproval, isChecking } = useCrediting();
  if (!creditError && !awaitsApproval) return null;
  const kind = creditError ? (KIND_BY_CODE[creditError] ?? 'delayed') : 'pending';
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
        busy={isChecking}
        onPress={() => creditPurchases()}
      />
    </Notice>
  );
}
