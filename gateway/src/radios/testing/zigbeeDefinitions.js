import { prepareDefinition } from 'zigbee-herdsman-converters';
import devicesModule from 'zigbee-herdsman-converters/devices/index';
import { describeResources } from '../bindings.js';
import { createZigbeeBindings, listExposes } from '../zigbee/zigbeeBindings.js';

const DUMMY_DEVICE = { isDummyDevice: true };

/** Maps every definition of zigbee-herdsman-converters with the gateway's own mapping. */
export function mapAllDefinitions() {
    return devicesModule.default.map(prepareDefinition).map((definition) => {
        const bindings = createZigbeeBindings(definition, DUMMY_DEVICE);
        return {
            definition,
            bindings,
            resources: describeResources(bindings),
            capabilities: bindings.map(({ capability }) => capability),
            hasClimate: listExposes(definition, DUMMY_DEVICE).some(({ type }) => type === 'climate'),
        };
    });
}
