export { NetworkListScreen as default } from '../features/networks/NetworkListScreen';
