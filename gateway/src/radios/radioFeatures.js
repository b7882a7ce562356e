import path from 'node:path';
import { createInclusionFeature } from '@ingle/hub/inclusion/inclusionFeature';
import { waitForReconnections } from '../startup.js';
import { readRadioConfig } from './radioConfig.js';

const ADAPTER_IMPORTS = {
    zigbee: () => import('./zigbee/zigbeeAdapter.js'),
    zwave: () => import('./zwave/zwaveAdapter.js'),
};

/** Returns the hub features for Zigbee and Z-Wave. A radio's library is imported only if its port is configured. */
export function createRadioFeatures({ environment, dataDirectory }) {
    const adaptersByKind = {};
    for (const [kind, config] of Object.entries(readRadioConfig(environment))) {
        if (config.port) {
            adaptersByKind[kind] = async (options) => {
                await waitForReconnections();
                const { connectAdapter } = await ADAPTER_IMPORTS[kind]();
                return connectAdapter({ ...options, config, storageDirectory: path.join(dataDirectory, kind) });
            };
        }
    }
    return [(context) => createInclusionFeature(context, adaptersByKind)];
}
