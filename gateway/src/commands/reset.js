import { lockDataDirectory } from '../storage/dataDirectory.js';
import { createIdentity, requireIdentity, writeIdentity } from '../storage/identityFile.js';

/** Unpairs a stopped gateway. It keeps its hubId, devices, radio keys and history, and drops its members on start. */
export function resetPairing(dataDirectory) {
    const { hubId } = requireIdentity(dataDirectory);
    const unlockDataDirectory = lockDataDirectory(dataDirectory);
    try {
        writeIdentity(dataDirectory, createIdentity(hubId));
    } finally {
        unlockDataDirectory();
    }
}
