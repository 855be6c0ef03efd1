import { useTranslation } from 'react-i18next';
import { TEXT_RULES } from '../../../contract/limits';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { haptics } from '../../services/haptics';
import { PhotoTiles } from '../photos/PhotoTiles';
import { ModerationNotices } from '../session/ModerationNotices';
import { useFreshMe } from '../session/useFreshMe';
import { usePostForm } from './usePostForm';

export function WritePostScreen() {
  const { t } = useTranslation();
  const me = useFreshMe();
  const form = usePostForm({ onPublished });
  const leaveSaved = useDiscardGuard(form.isChanged);

  function onPublished() {
    haptics.success();
    showToast(t('board.published'));
    leaveSaved();
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('board.publish')}
      disabled={me?.state === 'suspended' || form.photos.resizing > 0}
    />
  );

  return (
    <Screen
      scroll
      width="narrow"
      header={<BackHeader title={t('board.writeTitle')} />}
      footer={footer}
    >
      <ModerationNotices />
      {form.wasOvertaken ? (
        <Notice
          tone="warning"
          title={t('board.overtakenTitle')}
          message={t('board.overtakenMessage')}
        />
      ) : null}
      <Card className="gap-4">
        <TextField
          multiline
          label={t('board.field')}
          placeholder={t('board.placeholder')}
          rule={TEXT_RULES.post}
          readOnly={form.isBusy}
          {...form.textField}
        />
        <PhotoTiles photos={form.photos} />
      </Card>
    </Screen>
  );
}
