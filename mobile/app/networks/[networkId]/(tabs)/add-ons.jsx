export { StoreScreen as default } from '../../../../features/add-ons/store/StoreScreen';
