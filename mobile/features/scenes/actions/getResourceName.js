/** A scene, rule or log entry can refer to a resource that no hub reports any more. */
export function getResourceName(resource) {
    return resource?.name ?? 'Missing device';
}
