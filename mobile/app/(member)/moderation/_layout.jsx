export { ModeratorsOnly as default } from '../../../features/moderation/ModeratorsOnly';
