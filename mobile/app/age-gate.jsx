export { AgeGateScreen as default } from '../features/onboarding/AgeGateScreen';
