import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SignUpSteps } from '../auth/SignUpSteps';
import { AgeGroupNotice } from '../profiles/edit/AgeGroupNotice';
import { ProfileFields } from '../profiles/edit/ProfileFields';
import { SaveProfileButton } from '../profiles/edit/SaveProfileButton';
import { useProfileForm } from '../profiles/edit/useProfileForm';
import { SetupHeader } from './SetupHeader';

/** Saving finishes the sign-up, and the root layout then opens Home. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <Screen
      scroll
      width="narrow"
      header={<SetupHeader />}
      footer={<SaveProfileButton form={form} label={t('account.profile.finish')} />}
    >
      <SignUpSteps step="profile" />
      <AgeGroupNotice />
      <ProfileFields form={form} />
    </Screen>
  );
}
