import { showActionMenu } from '../../components/overlays/ActionMenu';
import { confirm } from '../../components/overlays/Dialog';
import { showFailure } from '../../components/overlays/Toast';
import { haptics } from '../../services/haptics';
import { i18n } from '../../services/i18n';
import { blockMember, unblockMember } from '../blocks/blockMember';
import { report } from '../reports/report';
import { currentChat } from './chatSession';
import { nameOf } from './wording';

function toggleFavorite(room) {
  haptics.tap();
  currentChat().rooms.setFavorite(room.id, !room.favorite).catch(showFailure);
}

async function leave(room) {
  const isSure = await confirm({
    icon: 'exit-outline',
    destructive: true,
    title: i18n.t('chat.leave.title'),
    message: i18n.t(room.partner.deleted ? 'chat.leave.forGood' : 'chat.leave.message'),
    confirmLabel: i18n.t('chat.actions.leave'),
  });
  if (isSure) await currentChat().rooms.leave(room.id).catch(showFailure);
}

function blockAction(room) {
  if (room.partner.deleted) return null;
  const isBlocked = room.blocked === 'by_me';
  return {
    label: i18n.t(isBlocked ? 'blocks.unblock' : 'blocks.block'),
    icon: 'ban-outline',
    destructive: !isBlocked,
    onPress: () => (isBlocked ? unblockMember(room.partner) : blockMember(room.partner)),
  };
}

/** The menu of a row in Chats and of an open room. `onGone` is called if it took the room away. */
export async function showRoomMenu(room, { onGone } = {}) {
  await showActionMenu({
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
        onPress: () => leave(room),
      },
      {
        label: i18n.t('reports.report'),
        icon: 'flag-outline',
        onPress: () => report({ member: room.partner, isBlocked: room.blocked === 'by_me' }),
      },
      blockAction(room),
    ],
  });
  if (!room.left && currentChat().rooms.roomOf(room.id)?.left) onGone?.();
}
