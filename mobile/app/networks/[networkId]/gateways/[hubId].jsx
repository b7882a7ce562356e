export { GatewayScreen as default } from '../../../../features/networks/GatewayScreen';
