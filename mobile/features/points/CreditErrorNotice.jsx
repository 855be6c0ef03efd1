import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { creditPurchases, useCrediting } from './crediting';

const KIND_BY_CODE = { purchase_pending: 'pending', receipt_invalid: 'refused' };

function kindOf({ creditError, awaitsApproval }) {
  if (creditError) return KIND_BY_CODE[creditError] ?? 'delayed';
  return awaitsApproval ? 'pending' : null;
}

/** Whether the member has paid, and the points wait only for the server's answer. */
export const useIsCreditDelayed = () => useCrediting(kindOf) === 'delayed';

const check = () => creditPurchases();

/** Says what became of a payment whose points have not arrived. */
export function CreditErrorNotice() {
  const { t } = useTranslation();
  const kind = useCrediting(kindOf);
  const { isChecking } = useCrediting();
  if (!kind) return null;
  return (
    <Notice
      tone={kind === 'refused' ? 'danger' : 'warning'}
      title={t(`points.creditError.${kind}.title`)}
      message={t(`points.creditError.${kind}.message`)}
      action={{ icon: 'refresh', label: t('points.checkAgain'), busy: isChecking, onPress: check }}
    />
  );
}
