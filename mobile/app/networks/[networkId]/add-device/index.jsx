export { AddDeviceScreen as default } from '../../../../features/add-device/AddDeviceScreen';
