import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PROFILE_PHOTOS, TEXT_RULES } from '../../../../contract/limits';
import { api } from '../../../services/api';
import { problemWithText } from '../../../services/errorText';
import { usePhotoDrafts } from '../../photos/usePhotoDrafts';
import { usePhotoForm } from '../../photos/usePhotoForm';
import { useSession } from '../../session/useSession';

/** The signed-in member's profile as a form, with its `photos`. */
export function useProfileForm({ onSaved } = {}) {
  const { t } = useTranslation();
  // Taken once, so that news from the server never overwrites what is being typed.
  const [{ me, setMe }] = useState(useSession.getState);
  const photos = usePhotoDrafts({
    memberId: me.id,
    context: 'profile',
    max: MAX_PROFILE_PHOTOS,
    savedPhotos: me.photos,
  });

  const form = usePhotoForm({
    photos,
    initialValues: {
      nickname: me.nickname ?? '',
      gender: me.gender,
      regionCode: me.regionCode,
      statusMessage: me.statusMessage ?? '',
    },
    check: ({ nickname, gender, regionCode, statusMessage }) => ({
      photos: photos.drafts.length === 0 && t('account.profile.photoMissing'),
      nickname: problemWithText(nickname, TEXT_RULES.nickname),
      gender: !gender && t('account.profile.genderMissing'),
      regionCode: !regionCode && t('account.profile.regionMissing'),
      statusMessage: problemWithText(statusMessage, TEXT_RULES.statusMessage),
    }),
    async send(values, photoIds) {
      setMe(await api.put('/me/profile', { ...values, photoIds }));
      onSaved?.();
    },
  });

  const errors = { ...form.errors, photos: photos.drafts.length === 0 && form.errors.photos };
  return { ...form, errors, isChanged: form.isChanged || photos.isChanged };
}
