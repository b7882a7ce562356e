export { AddOnScreen as default } from '../../../../../features/add-ons/AddOnScreen';
