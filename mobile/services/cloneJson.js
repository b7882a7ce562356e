/** Returns a deep copy of `value` as it would cross the network, without properties that are undefined. */
export function cloneJson(value = null) {
    return JSON.parse(JSON.stringify(value));
}
