import path from 'node:path';
import { getDevPorts } from './ports.js';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

/** Returns a path in the git-ignored data directory. Each base port has its own, so stacks can run side by side. */
export function getDataDirectory(...segments) {
    return path.join(ROOT_DIRECTORY, '.data', `dev-${getDevPorts().preview}`, ...segments);
}
