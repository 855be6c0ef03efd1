export { RoomScreen as default } from '../../../features/chat/ChatScreens';
