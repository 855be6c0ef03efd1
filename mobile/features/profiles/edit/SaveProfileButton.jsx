import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/SubmitButton';
import { Text } from '../../../components/Text';
import { LostPhotoNotice } from '../../photos/PhotoTiles';

/** The form is taller than a phone, so the button also tells of faults that are out of view. */
export function SaveProfileButton({ form, label }) {
  const { t } = useTranslation();
  const { form: refusal, ...fieldErrors } = form.errors;
  const hasFaults = !refusal && Object.values(fieldErrors).some(Boolean);
  return (
    <>
      {hasFaults ? (
        <Text capped variant="secondary" tone="danger" className="text-center">
          {t('account.profile.seeFaults')}
        </Text>
      ) : null}
      <LostPhotoNotice photos={form.photos} />
      <SubmitButton form={form} label={label} disabled={form.photos.resizing > 0} />
    </>
  );
}
