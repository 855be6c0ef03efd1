export { ChatCopyScreen as default } from '../../../../features/moderation/ChatCopyScreen';
