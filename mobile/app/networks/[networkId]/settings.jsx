export { NetworkSettingsScreen as default } from '../../../features/networks/NetworkSettingsScreen';
