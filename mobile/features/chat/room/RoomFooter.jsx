import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { unblockMember } from '../../blocks/blockMember';
import { useSession } from '../../session/useSession';
import { SuspensionNotice } from '../SuspensionNotice';
import { Composer } from './Composer';

/** The composer, or in its place why nothing can be sent. */
export function RoomFooter({ room }) {
  const { t } = useTranslation();
  const isSuspended = useSession(({ me }) => me?.state === 'suspended');

  if (room.partner.deleted) {
    return <Notice tone="warning" icon="person-remove" message={t('room.closed.deleted')} />;
  }
  if (room.blocked === 'by_partner') {
    return <Notice tone="warning" icon="ban" message={t('room.closed.byPartner')} />;
  }
  if (room.blocked === 'by_me') {
    return (
      <Notice tone="warning" icon="ban" message={t('room.closed.byMe')}>
        <Button
          compact
          variant="secondary"
          label={t('blocks.unblock')}
          onPress={() => unblockMember(room.partner)}
        />
      </Notice>
    );
  }
  return isSuspended ? <SuspensionNotice /> : <Composer roomId={room.id} />;
}
