export { SimulatorScreen as default } from '../../../../features/add-device/SimulatorScreen';
