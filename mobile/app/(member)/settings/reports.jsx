export { MyReportsScreen as default } from '../../../features/reports/MyReportsScreen';
