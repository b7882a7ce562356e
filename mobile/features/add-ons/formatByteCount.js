import { formatNumber } from '../../utils/formatNumber';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function formatByteCount(byteCount) {
    return byteCount < MEGABYTE
        ? `${Math.ceil(byteCount / KILOBYTE)} kB`
        : `${formatNumber(byteCount / MEGABYTE, 1)} MB`;
}
