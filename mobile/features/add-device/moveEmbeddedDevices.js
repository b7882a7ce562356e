/**
 * Moves the embedded hub's simulated devices to a gateway with their ids, so that scenes, rules and grants still
 * refer to them, and then removes the embedded hub. It can be repeated after a failure at any step.
 * Returns `{ movedCount, unpairedCount }`; the latter counts kit devices, which have to be paired again.
 */
export async function moveEmbeddedDevices({ sendRequest, callFunction, items }, { embeddedHubId, gatewayId }) {
    const simulatedDevices = await sendRequest(embeddedHubId, 'exportSimulatedDevices');
    for (const device of simulatedDevices) {
        await sendRequest(gatewayId, 'importSimulatedDevice', device);
    }
    const kitDevices = items
        .listItems('devices')
        .filter(({ hubId, kind }) => hubId === embeddedHubId && kind !== 'simulated');
    // A kit device that cannot be reached keeps its pairing until its user resets it.
    await Promise.allSettled(kitDevices.map(({ id }) => sendRequest(embeddedHubId, 'removeDevice', { deviceId: id })));
    await callFunction('removeHub', { hubId: embeddedHubId });
    return { movedCount: simulatedDevices.length, unpairedCount: kitDevices.length };
}
