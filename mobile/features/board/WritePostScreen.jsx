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
import { useMemberStorage } from '../../hooks/useMemberStorage';
import { haptics } from '../../services/haptics';
import { LostPhotoNotice, PhotoTiles } from '../photos/PhotoTiles';
import { ModerationNotices } from '../session/ModerationNotices';
import { useFreshMe } from '../session/useFreshMe';
import { usePostForm } from './usePostForm';

export function WritePostScreen() {
  const { t } = useTranslation();
  const me = useFreshMe();
  const { kept, keep } = useMemberStorage(me?.id, 'postDraft');
  const header = <BackHeader title={t('board.writeTitle')} />;
  if (kept === undefined || !me) return <Screen width="narrow" header={header} />;
  return <PostForm me={me} kept={kept} keep={keep} header={header} />;
}

function PostForm({ me, kept, keep, header }) {
  const { t } = useTranslation();
  const form = usePostForm({ memberId: me.id, kept, keep, onPublished });
  // A post that has left cannot be discarded. A toast tells how it ended.
  const leaveSaved = useDiscardGuard(!form.isEmpty && !form.isSending, {
    onDiscard: () => keep(null),
  });

  function onPublished() {
    haptics.success();
    showToast(t('board.published'));
    leaveSaved();
  }

  const footer = (
    <>
      <LostPhotoNotice photos={form.photos} />
      <SubmitButton
        form={form}
        label={t('board.publish')}
        disabled={me.state === 'suspended' || form.photos.resizing > 0}
      />
    </>
  );

  return (
    <Screen scroll width="narrow" header={header} footer={footer}>
      <ModerationNotices />
      {form.wasOvertaken ? (
        <Notice
          tone="warning"
          title={t('board.overtakenTitle')}
          message={t('board.overtakenMessage')}
        />
      ) : null}
      <Card pointerEvents={form.isSending ? 'none' : 'auto'} className="gap-4">
        <TextField
          multiline
          label={t('board.field')}
          placeholder={t('board.placeholder')}
          rule={TEXT_RULES.post}
          readOnly={form.isSending}
          {...form.textField}
        />
        <PhotoTiles photos={form.photos} />
      </Card>
    </Screen>
  );
}
