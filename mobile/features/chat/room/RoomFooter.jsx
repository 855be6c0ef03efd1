import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { errorText } from '../../../services/errorText';
import { unblockMember } from '../../blocks/blockMember';
import { useSession } from '../../session/useSession';
import { Composer } from './Composer';

/** The composer, or in its place why nothing can be sent. */
export function RoomFooter({ room }) {
  const { t } = useTranslation();
  const isSuspended = useSession(({ me }) => me?.state === 'suspended');
  const until = useSession(({ me }) => me?.suspendedUntil);

  if (room.partner.deleted) {
    return <Notice tone="warning" icon="person-remove" message={t('chat.closed.deleted')} />;
  }
  if (room.blocked === 'by_partner') {
    return <Notice tone="warning" icon="ban" message={t('chat.closed.byPartner')} />;
  }
  if (room.blocked === 'by_me') {
    return (
      <Notice tone="warning" icon="ban" message={t('chat.closed.byMe')}>
        <Button
          compact
          variant="secondary"
          label={t('blocks.unblock')}
          onPress={() => unblockMember(room.partner)}
        />
      </Notice>
    );
  }
  if (isSuspended) {
    const title = errorText({ code: 'suspended', until });
    return <Notice tone="warning" title={title} message={t('chat.closed.suspended')} />;
  }
  return <Composer roomId={room.id} />;
}
