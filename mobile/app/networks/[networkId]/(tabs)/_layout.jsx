export { NetworkTabs as default } from '../../../../features/zones/NetworkTabs';
