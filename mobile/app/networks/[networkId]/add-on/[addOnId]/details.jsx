export { AddOnDetailsScreen as default } from '../../../../../features/add-ons/store/AddOnDetails';
