export function getAddOnReference(firestore, addOnId) {
    return firestore.collection('addOns').doc(addOnId);
}

/** Server-only: `{ url, signingSecret }` of a cloud add-on. */
export function getEndpointReference(firestore, addOnId) {
    return firestore.collection('addOnEndpoints').doc(addOnId);
}

export function getInstallationReference(networkReference, addOnId) {
    return networkReference.collection('installations').doc(addOnId);
}

/** Server-only: `{ idKey }` of a cloud add-on's installation. */
export function getIdMappingReference(networkReference, addOnId) {
    return networkReference.collection('addOnIdMappings').doc(addOnId);
}

/** Server-only: the times of one hub's recent deliveries. It outlasts the installation, so reinstalling resets nothing. */
export function getDeliveryRateLimitReference(networkReference, { hubId, addOnId }) {
    return networkReference.collection('rateLimits').doc(`${hubId}.${addOnId}`);
}
