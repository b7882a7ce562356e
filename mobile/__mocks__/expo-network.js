// jest-expo's generated mock returns neither a state nor a subscription.

const listeners = new Set();

export const NetworkStateType = { NONE: 'NONE', UNKNOWN: 'UNKNOWN', CELLULAR: 'CELLULAR', WIFI: 'WIFI' };

export async function getNetworkStateAsync() {
    return { type: NetworkStateType.WIFI };
}

export function addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

/** For tests: reports a change of the phone's network. */
export function emitNetworkState(networkState) {
    listeners.forEach((listener) => listener(networkState));
}
