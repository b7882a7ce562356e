import { postProcessConvertedFromZigbeeMessage } from 'zigbee-herdsman-converters';

/**
 * Runs the converters of one device. `onPayload(payload)` receives what the device reported, by property.
 * `state` is the converters' memory of earlier reports.
 */
export function createConverterSession({ device, definition, state, onPayload, onExposesChanged }) {
    const meta = { device, state, options: {}, deviceExposesChanged: onExposesChanged };

    function publishPayload(payload) {
        postProcessConvertedFromZigbeeMessage(definition, payload, meta.options, device);
        // Actions are events, and `action_code` is a keypad's PIN.
        const lastingEntries = Object.entries(payload).filter(([property]) => !property.startsWith('action'));
        Object.assign(state, Object.fromEntries(lastingEntries));
        onPayload(payload);
    }

    /** Returns the endpoint, the converter, and the key under which that converter knows `property`. */
    function resolveProperty({ property, endpointName }) {
        const endpointId = definition.endpoint?.(device)[endpointName ?? 'default'] ?? Number(endpointName);
        const key = property.replace(new RegExp(`_${endpointName}$`), '');
        const converter = definition.toZigbee.find(
            (other) => (other.key?.includes(key) ?? true) && (other.endpoints?.includes(endpointName) ?? true),
        );
        return { key, converter, endpoint: device.getEndpoint(endpointId) ?? device.endpoints[0] };
    }

    /** A converter reads its endpoint's state without the endpoint suffix. */
    function createCommandMeta({ endpointName }, message) {
        const suffix = `_${endpointName}`;
        const endpointEntries = Object.entries(state)
            .filter(([property]) => property.endsWith(suffix))
            .map(([property, value]) => [property.slice(0, -suffix.length), value]);
        return {
            ...meta,
            state: { ...state, ...Object.fromEntries(endpointEntries) },
            message,
            mapped: definition,
            endpoint_name: endpointName,
            publish: publishPayload,
        };
    }

    async function convertMessage(message) {
        for (const converter of definition.fromZigbee) {
            if (converter.cluster === message.cluster && [converter.type].flat().includes(message.type)) {
                const payload = await converter.convert(definition, message, publishPayload, meta.options, meta);
                if (payload) {
                    publishPayload(payload);
                }
            }
        }
    }

    return {
        convertMessage,
        resolveProperty,
        emitEvent: async (type, data) => definition.onEvent?.({ type, data: { ...meta, ...data } }),

        /** Most converters of contacts and alarms only handle a change, so the status that is read is passed as one. */
        async readZoneStatus() {
            for (const endpoint of device.endpoints.filter((other) => other.supportsInputCluster('ssIasZone'))) {
                const { zoneStatus } = await endpoint.read('ssIasZone', ['zoneStatus'], { sendPolicy: 'immediate' });
                const message = { cluster: 'ssIasZone', type: 'commandStatusChangeNotification', meta: {} };
                await convertMessage({ ...message, device, endpoint, data: { zonestatus: zoneStatus } });
            }
        },

        /** The state that `convertSet` returns is optimistic, so it is discarded. */
        async setProperty(binding, rawValue, otherProperties) {
            const { key, converter, endpoint } = resolveProperty(binding);
            const message = { [key]: rawValue, ...otherProperties };
            await converter.convertSet(endpoint, key, rawValue, createCommandMeta(binding, message));
        },

        /** The answer arrives as a message. */
        async readProperty(binding) {
            const { key, converter, endpoint } = resolveProperty(binding);
            await converter?.convertGet?.(endpoint, key, createCommandMeta(binding, { [key]: '' }));
        },
    };
}
