import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm } from '../../components/overlays/Dialog';
import { showFailure } from '../../components/overlays/Toast';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { nameOf } from '../../services/memberName';
import { blockMember, unblockMember } from '../blocks/blockMember';
import { report } from '../reports/report';
import { currentChat, currentRoom } from './chatSession';

function toggleFavorite(room) {
  haptics.tap();
  currentChat().rooms.setFavorite(room.id, !room.favorite).catch(showFailure);
}

export async function leaveRoom(room) {
  const chat = currentChat();
  const count = chat.outbox.queueOf(room.id).length;
  const isForGood = room.partner.deleted || room.partnerRemoved;
  const consequences = [
    i18n.t(isForGood ? 'chat.leave.forGood' : 'chat.leave.message'),
    count > 0 && i18n.t('chat.leave.unsent', { count }),
  ];
  const isSure = await confirm({
    icon: 'exit-outline',
    destructive: true,
    title: i18n.t('chat.leave.title'),
    message: consequences.filter(Boolean).join('\n\n'),
    confirmLabel: i18n.t('chat.actions.leave'),
  });
  if (isSure) await chat.leave(room.id).catch(showFailure);
}

export const blockPartner = (room) => blockMember(room.partner);

export const reportPartner = (room) =>
  report({ member: room.partner, isBlocked: room.blocked === 'by_me' });

function blockAction(room) {
  if (room.partner.deleted) return null;
  const isBlocked = room.blocked === 'by_me';
  return {
    label: i18n.t(isBlocked ? 'blocks.unblock' : 'blocks.block'),
    icon: 'ban-outline',
    destructive: !isBlocked,
    onPress: () => (isBlocked ? unblockMember(room.partner) : blockPartner(room)),
  };
}

/** The menu of a row in Chats and of an open room. */
export function showRoomMenu(roomId) {
  const room = currentRoom(roomId);
  return showActionMenu({
    title: nameOf(room.partner),
    actions: [
      !room.left && {
        label: i18n.t(room.favorite ? 'chat.actions.unfavorite' : 'chat.actions.favorite'),
        icon: room.favorite ? 'star' : 'star-outline',
        onPress: () => toggleFavorite(room),
      },
      !room.left && {
        label: i18n.t('chat.actions.leave'),
        icon: 'exit-outline',
        onPress: () => leaveRoom(room),
      },
      { label: i18n.t('reports.report'), icon: 'flag-outline', onPress: () => reportPartner(room) },
      blockAction(room),
    ],
  });
}
