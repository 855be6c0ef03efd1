export { MyScreen as default } from '../../../features/settings/MyScreen';
