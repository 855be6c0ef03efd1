import { confirm } from '../../components/overlays/Dialog';
import { showOverlay } from '../../components/overlays/OverlayHost';
import { hasSucceeded, showToast } from '../../components/overlays/Toast';
import { api } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { cachedList } from '../../services/cache/lists';
import { i18n } from '../../services/i18n';
import { nameOf } from '../../services/memberName';
import { BlockDialog } from './BlockDialog';
import { knownRooms } from './knownRooms';

export const useBlockedMembers = cachedList('/blocks');

appEvents.on('memberUnblocked', ({ memberId }) => {
  useBlockedMembers.getState().removeItems(({ id }) => id === memberId);
});

async function changeBlock(member, { request, event, doneText }) {
  if (!(await hasSucceeded(request))) return false;
  appEvents.emit(event, { memberId: member.id });
  useBlockedMembers.getState().revalidate();
  showToast(doneText);
  await knownRooms.refresh(member.id);
  return true;
}

/**
 * The one way to block, from a profile, a post, a row or a room. `member` has an `id` and a
 * `nickname`. It asks first, also whether to keep their room, and gives true once it is done.
 */
export async function blockMember(member) {
  const name = nameOf(member);
  const choice = await showOverlay(BlockDialog, { member });
  if (!choice) return false;
  return changeBlock(member, {
    request: api.put(`/blocks/${member.id}`, choice),
    event: 'memberBlocked',
    doneText: i18n.t('blocks.blocked', { name }),
  });
}

export async function unblockMember(member) {
  const name = nameOf(member);
  const isSure = await confirm({
    icon: 'lock-open-outline',
    title: i18n.t('blocks.unblockTitle', { name }),
    message: i18n.t('blocks.unblockMessage'),
    confirmLabel: i18n.t('blocks.unblock'),
  });
  if (!isSure) return false;
  return changeBlock(member, {
    request: api.delete(`/blocks/${member.id}`),
    event: 'memberUnblocked',
    doneText: i18n.t('blocks.unblocked', { name }),
  });
}
