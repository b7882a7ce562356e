export { PhonesScreen as default } from '../../features/settings/PhonesScreen';
