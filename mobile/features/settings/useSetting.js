export { useSetting } from '../session/useSetting';
