export { WritePostScreen as default } from '../../features/board/WritePostScreen';
