export { KitPairingScreen as default } from '../../../../features/kit/KitPairingScreen';
