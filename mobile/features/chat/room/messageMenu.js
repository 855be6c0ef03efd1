import { setStringAsync } from 'expo-clipboard';
import { showActionMenu } from '../../../components/overlays/ActionMenu';
import { showToast } from '../../../components/overlays/Toast';
import { i18n } from '../../../services/i18n';
import { report } from '../../reports/report';
import { currentChat, currentRoom } from '../chatSession';

/** Reports a partner's message, or the photo in it. For a menu, the photo viewer or a button. */
export function reportAction(message) {
  const targetType = message.photo ? 'photo' : 'message';
  const targetId = (message.photo ?? message).id;
  return {
    icon: 'flag-outline',
    label: i18n.t(`reports.titles.${targetType}`),
    onPress: () => report({ member: currentRoom(message.roomId).partner, targetType, targetId }),
  };
}

async function copy(text) {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(i18n.t('room.copied'));
  else showToast(i18n.t('room.notCopied'), { tone: 'danger' });
}

/** The menu of a long press on a stored message or an outbox entry, which has no `senderId`. */
export function showMessageMenu(message) {
  const { text, senderId } = message;
  const isPartners = Boolean(senderId) && senderId !== currentChat().memberId;
  if (!text && !isPartners) return;
  showActionMenu({
    actions: [
      text && { icon: 'copy-outline', label: i18n.t('room.copy'), onPress: () => copy(text) },
      isPartners && { ...reportAction(message), destructive: true },
    ],
  });
}
