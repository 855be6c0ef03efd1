import { useTranslation } from 'react-i18next';
import { ADULT_AGE, FIRST_MESSAGE_COST } from '../../../../contract/limits';
import { Notice } from '../../../components/Notice';
import { unblockMember } from '../../blocks/blockMember';
import { SuspensionNotice } from '../../session/SuspensionNotice';
import { useSession } from '../../session/useSession';
import { closedReasonOf } from '../engine/roomRules';
import { Composer } from './Composer';
import { RequestBar } from './RequestBar';

const CLOSED_ICONS = {
  deleted: 'person-remove',
  byPartner: 'ban',
  byMe: 'ban',
  removed: 'person-remove',
  ageApart: 'shield-checkmark',
};

/** The composer, or in its place why nothing can be sent. */
export function RoomFooter({ room }) {
  const { t } = useTranslation();
  const isSuspended = useSession(({ me }) => me?.state === 'suspended');
  const closedReason = closedReasonOf(room);
  const canSend = !closedReason && !isSuspended;
  const isRequest = room.waitingFor === 'me' && !room.blocked && !room.partner.deleted;
  return (
    <>
      {closedReason ? <ClosedNotice room={room} reason={closedReason} /> : null}
      {isSuspended && !closedReason ? (
        <SuspensionNotice message={t('room.closed.suspended')} />
      ) : null}
      {isRequest ? <RequestBar room={room} canAnswer={canSend} /> : null}
      {canSend && room.partnerSuspended ? (
        <Notice icon="time" message={t('room.partnerSuspended')} />
      ) : null}
      {canSend ? <Composer roomId={room.id} /> : null}
    </>
  );
}

function ClosedNotice({ room, reason }) {
  const { t } = useTranslation();
  const lines = [
    t(`room.closed.${reason}`, { age: ADULT_AGE }),
    room.refunded && t('room.refunded', { points: FIRST_MESSAGE_COST }),
  ];
  const unblock = { label: t('blocks.unblock'), onPress: () => unblockMember(room.partner) };
  return (
    <Notice
      tone="warning"
      icon={CLOSED_ICONS[reason]}
      message={lines.filter(Boolean).join(' ')}
      action={reason === 'byMe' ? unblock : null}
    />
  );
}
