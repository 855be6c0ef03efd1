export { ComposeScreen as default } from '../../../features/chat/compose/ComposeScreen';
