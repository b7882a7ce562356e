export { DeliveryLogScreen as default } from '../../../../../features/add-ons/payload/DeliveryLogScreen';
