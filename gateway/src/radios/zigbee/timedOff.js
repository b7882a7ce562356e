// `onWithTimedOff` is optional, and a relay without it ignores the command silently. One that has it also has
// the `onTime` attribute, which zigbee-herdsman stores once it has been read.

export async function probeTimedOff(device) {
    for (const endpoint of device.endpoints.filter((other) => other.supportsInputCluster('genOnOff'))) {
        await endpoint.read('genOnOff', ['onTime'], { sendPolicy: 'immediate', disableRecovery: true }).catch(() => {});
    }
}

export function supportsTimedOff({ converter, endpoint }) {
    return (
        converter?.key?.includes('on_time') === true &&
        endpoint.getClusterAttributeValue('genOnOff', 'onTime') !== undefined
    );
}
