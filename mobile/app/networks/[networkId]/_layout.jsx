export { NetworkLayout as default } from '../../../features/networks/NetworkLayout';

// A link to a screen of a network opens it on top of that network's tabs.
export const unstable_settings = { anchor: '(tabs)' };
