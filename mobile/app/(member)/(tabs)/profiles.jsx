export { ProfilesScreen as default } from '../../../features/profiles/browse/ProfilesScreen';
