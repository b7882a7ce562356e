import { isDeepStrictEqual } from 'node:util';
import { getResourceAttribute } from '@ingle/domain/resources';
import { Endpoint } from '@matter/main';
import { hasRemoteActor } from '@matter/main/protocol';
import { encodeState, listBindings } from './bindings.js';
import { findDeviceType } from './deviceTypes.js';

/** Merges objects of `state[cluster][attribute]`. Later ones take precedence. */
function mergeStates(states) {
    const mergedState = {};
    for (const [cluster, attributes] of states.flatMap((state) => Object.entries(state ?? {}))) {
        mergedState[cluster] = { ...mergedState[cluster], ...attributes };
    }
    return mergedState;
}

/** Adds a de-identified resource to `aggregator`. `onCommand(action)` receives each change that a controller makes. */
export async function addBridgedDevice(aggregator, resource, onCommand) {
    const { label, clusters, type, defaults } = findDeviceType(resource);
    const bindings = listBindings(resource, clusters);
    let publishedState = encodeState(resource, bindings);
    const labelState = { bridgedDeviceBasicInformation: { nodeLabel: label } };
    const endpoint = new Endpoint(type, { id: resource.id, ...mergeStates([labelState, defaults, publishedState]) });
    try {
        await aggregator.add(endpoint);
    } catch (error) {
        await endpoint.close();
        throw error;
    }

    // Endpoint numbers are stored, so a device keeps its name across restarts.
    const name = `${label} ${endpoint.number - aggregator.number}`;
    await endpoint.set({ bridgedDeviceBasicInformation: { nodeLabel: name } });
    // Values that matter.js stored before a restart take precedence over those passed to the constructor.
    await endpoint.set(publishedState);

    for (const { source, target, decode } of bindings.filter((binding) => binding.decode)) {
        const [capability, attribute] = source;
        endpoint.events[target[0]][`${target[1]}$Changed`].on((matterValue, previousValue, actionContext) => {
            if (hasRemoteActor(actionContext)) {
                // The next update then restores the real state if the command fails.
                publishedState = null;
                const value = decode(matterValue, getResourceAttribute(resource, capability, attribute));
                onCommand({ resourceId: resource.id, capability, attribute, value });
            }
        });
    }

    return {
        name,
        constraints: resource.constraints,
        removeDevice: () => endpoint.close(),
        async updateState(currentResource) {
            const state = encodeState(currentResource, bindings);
            if (!isDeepStrictEqual(state, publishedState)) {
                publishedState = state;
                await endpoint.set(state);
            }
        },
    };
}
