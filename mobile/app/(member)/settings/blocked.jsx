export { BlockedListScreen as default } from '../../../features/blocks/BlockedListScreen';
