export { BlockedListScreen as default } from '../../../features/reports/BlockedListScreen';
