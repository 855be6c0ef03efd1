export { ShopScreen as default } from '../../features/points/ShopScreen';
