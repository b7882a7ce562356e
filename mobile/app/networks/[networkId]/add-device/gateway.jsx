export { GatewayPairingScreen as default } from '../../../../features/add-device/GatewayPairingScreen';
