import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPORT_REASONS } from '../../../contract/choices';
import { HOTLINE_REASONS } from '../../../contract/hotlines';
import { TEXT_RULES } from '../../../contract/limits';
import { Button } from '../../components/Button';
import { CentredText } from '../../components/CentredText';
import { ChoiceField } from '../../components/ChoiceField';
import { IconDisc } from '../../components/Icon';
import { confirmDiscard } from '../../components/navigation/useDiscardGuard';
import { Sheet } from '../../components/overlays/Sheet';
import { showFailure, showToast } from '../../components/overlays/Toast';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { problemWithText } from '../../services/errorText';
import { haptics } from '../../services/haptics';
import { Hotlines } from './Hotlines';

const NOTE_RULE = TEXT_RULES.reportNote;

/** Closes with true when the member takes up the offer to block `name`. */
export function ReportSheet({ targetType, targetId, name, offersBlock, close }) {
  const { t } = useTranslation();
  const [receipt, setReceipt] = useState(null);
  const lastRequest = useRef(null);
  const form = useForm({
    initialValues: { reason: null, note: '' },
    check: ({ reason, note }) => ({
      reason: !reason && t('reports.reasonMissing'),
      note: problemWithText(note, NOTE_RULE),
    }),
    async send(values) {
      lastRequest.current = api.post('/reports', { targetType, targetId, ...values });
      const { caseNumber } = await lastRequest.current;
      haptics.success();
      setReceipt({ caseNumber, reason: values.reason });
    },
  });

  async function dismiss() {
    // A report on its way cannot be discarded, so its outcome is told after the sheet has gone.
    if (form.isBusy) lastRequest.current.then(() => showToast(t('reports.received')), showFailure);
    const losesNote = !receipt && !form.isBusy && form.values.note.trim() !== '';
    if (!losesNote || (await confirmDiscard())) close(false);
  }

  return (
    <Sheet title={t(`reports.titles.${targetType}`)} onClose={dismiss}>
      {receipt ? (
        <Receipt {...receipt} name={name} offersBlock={offersBlock} close={close} />
      ) : (
        <ReportForm form={form} targetType={targetType} name={name} />
      )}
    </Sheet>
  );
}

function ReportForm({ form, targetType, name }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('reports.question')}
        choices={REPORT_REASONS.map((value) => ({ value, label: t(`reports.reasons.${value}`) }))}
        value={form.values.reason}
        error={form.errors.reason}
        onChange={(reason) => form.setValue('reason', reason)}
      />
      <TextField multiline label={t('reports.note')} rule={NOTE_RULE} {...form.textField('note')} />
      <Text variant="secondary">
        {`${t(`reports.shares.${targetType}`)} ${t('reports.staysSecret', { name })}`}
      </Text>
      <SubmitButton form={form} label={t('reports.submit')} />
    </>
  );
}

function Receipt({ caseNumber, reason, name, offersBlock, close }) {
  const { t } = useTranslation();
  useAnnouncement(t('reports.received'));
  return (
    <>
      <View className="items-center gap-2 py-2">
        <IconDisc name="checkmark" size={56} tone="success" />
        <CentredText variant="section">{t('reports.received')}</CentredText>
        <CentredText variant="label">{t('reports.caseNumber', { caseNumber })}</CentredText>
        <CentredText>{t(offersBlock ? 'reports.thanksAndOffer' : 'reports.thanks')}</CentredText>
      </View>
      {HOTLINE_REASONS.includes(reason) ? <Hotlines /> : null}
      {offersBlock ? (
        <Button
          variant="dangerTinted"
          icon="ban"
          label={t('reports.blockToo', { name })}
          onPress={() => close(true)}
        />
      ) : null}
      <Button variant="secondary" label={t('reports.done')} onPress={() => close(false)} />
    </>
  );
}
