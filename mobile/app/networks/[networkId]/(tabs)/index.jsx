export { HomeScreen as default } from '../../../../features/zones/HomeScreen';
