export { EmailScreen as default } from '../../../features/settings/EmailScreen';
