/** Returns the `writeDocuments` entry that stores a scene or rule. */
export function createDocumentWrite(collection, { id, ...fields }, networkId) {
    return { collection, id, data: { ...fields, networkId } };
}
