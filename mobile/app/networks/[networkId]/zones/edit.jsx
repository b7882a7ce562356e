export { EditZonesScreen as default } from '../../../../features/zones/EditZonesScreen';
