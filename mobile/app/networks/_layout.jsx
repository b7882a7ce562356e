// The router tells two networks apart only if [networkId] is a whole route name, which this layout makes it.
export { PlainStack as default } from '../../features/shell/PlainStack';
