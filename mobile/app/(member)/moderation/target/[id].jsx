export { TargetReportsScreen as default } from '../../../../features/moderation/TargetReportsScreen';
