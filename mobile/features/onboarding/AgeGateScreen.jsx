import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { ageOn, dateInSeoul, isPossibleBirthDate } from '../../../contract/age';
import { LabelledField } from '../../components/LabelledField';
import { confirm } from '../../components/overlays/Dialog';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useAbout } from '../../hooks/useAbout';
import { FormCard } from '../auth/FormCard';
import { SignUpSteps } from '../auth/SignUpSteps';
import { useSession } from '../session/useSession';
import { BirthDateField } from './BirthDateField';
import { SetupHeader } from './SetupHeader';

const today = () => dateInSeoul(Date.now());

export function AgeGateScreen() {
  const { t } = useTranslation();
  const { minAge } = useAbout();
  const confirmBirthDate = useSession((session) => session.confirmBirthDate);

  function problemWith(birthDate) {
    if (birthDate === '') return t('account.age.missing');
    return isPossibleBirthDate(birthDate, today()) ? null : t('account.age.impossible');
  }

  async function send({ birthDate }) {
    const isRight = await confirm({
      icon: 'calendar-outline',
      title: dayjs(birthDate).format('LL'),
      message: t('account.age.confirmMessage', { age: ageOn(birthDate, today()) }),
      confirmLabel: t('account.age.confirm'),
      cancelLabel: t('account.age.change'),
    });
    if (isRight) await confirmBirthDate(birthDate);
  }

  const form = useForm({
    initialValues: { birthDate: '' },
    check: ({ birthDate }) => ({ birthDate: problemWith(birthDate) }),
    send,
  });

  return (
    <Screen scroll width="narrow" header={<SetupHeader />}>
      <SignUpSteps step="age" />
      <FormCard
        icon="calendar"
        title={t('account.age.title')}
        message={t('account.age.message', { minAge })}
      >
        <LabelledField label={t('account.age.birthDate')} error={form.errors.birthDate}>
          <BirthDateField
            label={t('account.age.birthDate')}
            value={form.values.birthDate}
            onChange={(birthDate) => form.setValue('birthDate', birthDate)}
            onSubmit={form.submit}
          />
        </LabelledField>
        <Text variant="secondary" className="-mt-2">
          {t('account.age.privacy')}
        </Text>
        <SubmitButton form={form} label={t('account.age.submit')} />
      </FormCard>
    </Screen>
  );
}
