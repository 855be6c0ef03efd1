export { ConsoleScreen as default } from '../../../../features/moderation/ConsoleScreen';
