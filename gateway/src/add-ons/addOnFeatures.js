import path from 'node:path';
import { HISTORY_ARCHIVE_ID, VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { createHistoryArchiveFeature } from './history-archive/historyArchiveFeature.js';
import { createVoiceBridgeFeature } from './voice-bridge/voiceBridgeFeature.js';

/** Returns the hub features of the add-ons that run on the gateway. Each imports its library only once installed. */
export function createAddOnFeatures({ dataDirectory, host, mdnsInterface }) {
    const getDirectory = (addOnId) => path.join(dataDirectory, 'add-ons', addOnId);
    return [
        (context) => createHistoryArchiveFeature(context, getDirectory(HISTORY_ARCHIVE_ID)),
        (context) =>
            createVoiceBridgeFeature(context, { directory: getDirectory(VOICE_BRIDGE_ID), host, mdnsInterface }),
    ];
}
