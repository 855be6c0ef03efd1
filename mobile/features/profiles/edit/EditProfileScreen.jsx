import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../../components/Header';
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard';
import { showToast } from '../../../components/overlays/Toast';
import { Screen } from '../../../components/Screen';
import { ModerationNotices } from '../../session/ModerationNotices';
import { AgeGroupNotice } from './AgeGroupNotice';
import { ProfileFields } from './ProfileFields';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm({ onSaved });
  // A save that has left cannot be discarded. A toast tells how it ended.
  const leaveSaved = useDiscardGuard(form.isChanged && !form.isSending);

  function onSaved() {
    showToast(t('account.profile.saved'));
    leaveSaved();
  }

  return (
    <Screen
      scroll
      width="narrow"
      header={<BackHeader title={t('account.profile.edit')} />}
      footer={<SaveProfileButton form={form} label={t('account.profile.save')} />}
    >
      <ModerationNotices />
      <ProfileFields form={form} />
      <AgeGroupNotice />
    </Screen>
  );
}
