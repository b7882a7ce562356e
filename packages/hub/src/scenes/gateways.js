/** Returns the sorted ids of the network's registered gateways, one per site. */
export function listGatewayIds(replica) {
    return replica
        .listDocuments('hubs')
        .filter(({ kind, status }) => kind === 'gateway' && status === 'active')
        .map(({ id }) => id)
        .sort();
}
