import { showActionMenu } from '../../components/overlays/ActionMenu';
import { i18n } from '../../services/i18n';
import { currentChat } from '../chat/chatSession';
import { report, reportPhotoAction } from './report';

const senderOf = (message) => currentChat().rooms.roomOf(message.roomId).partner;

export const reportChatPhotoAction = (message) => reportPhotoAction(senderOf(message));

/** The menu of a long press on a partner's message. */
export function showMessageMenu(message) {
  const targetType = message.photo ? 'photo' : 'message';
  const targetId = (message.photo ?? message).id;
  const action = {
    icon: 'flag-outline',
    label: i18n.t(`reports.titles.${targetType}`),
    destructive: true,
    onPress: () => report({ member: senderOf(message), targetType, targetId }),
  };
  return showActionMenu({ actions: [action] });
}
