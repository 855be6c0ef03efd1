import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '../../../contract/choices';
import { Chip } from '../../components/Chip';
import { showActionMenu } from '../../components/overlays/ActionMenu';

/** The queue's filter. `reason` is null for all of them. */
export function ReasonChip({ reason, onChange }) {
  const { t } = useTranslation();
  const labelOf = (choice) =>
    choice ? t(`reports.reasons.${choice}`) : t('moderation.allReasons');
  const actions = [null, ...REPORT_REASONS].map((choice) => ({
    label: labelOf(choice),
    icon: choice === reason ? 'radio-button-on' : 'radio-button-off',
    onPress: () => onChange(choice),
  }));
  return (
    <Chip
      opensChoices
      label={labelOf(reason)}
      aria-label={t('moderation.chosenReason', { reason: labelOf(reason) })}
      selected={reason !== null}
      onPress={() => showActionMenu({ actions })}
    />
  );
}
