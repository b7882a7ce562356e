import { clientKeySchema, hubSchema, membershipSchema, networkSchema, zoneSchema } from '@ingle/domain/documents';
import { describeSchemaError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import isEqual from 'fast-deep-equal';
import * as z from 'zod';

// The feature that reads such a document validates it, and tells the owner when it is invalid.
const featureDocumentSchema = z.looseObject({ id: idSchema });

const SCHEMAS_BY_COLLECTION = {
    network: networkSchema,
    memberships: membershipSchema,
    clientKeys: clientKeySchema,
    hubs: hubSchema,
    zones: zoneSchema,
    scenes: featureDocumentSchema,
    rules: featureDocumentSchema,
    installations: featureDocumentSchema,
};

/** The hub's stored copy of its Firestore documents, from which it works with no internet. */
export function createReplica({ storage, events, logger }) {
    const getStorageCollection = (name) => `replica.${name}`;
    const indexById = (documents) => new Map(documents.map((document) => [document.id, document]));
    const collections = new Map(
        Object.keys(SCHEMAS_BY_COLLECTION).map((name) => [
            name,
            indexById(storage.listDocuments(getStorageCollection(name))),
        ]),
    );

    function parseDocuments(name, documents) {
        return documents.flatMap((document) => {
            const result = SCHEMAS_BY_COLLECTION[name].safeParse(document);
            if (!result.success) {
                logger.warn(
                    { collection: name, issue: describeSchemaError(result.error) },
                    'Skipped an invalid document',
                );
            }
            return result.success ? [result.data] : [];
        });
    }

    return {
        getDocument: (name, id) => collections.get(name).get(id),
        listDocuments: (name) => [...collections.get(name).values()],

        /** Replaces a collection with a server snapshot, and emits `replicaChanged` if anything differs. */
        replaceCollection(name, documents) {
            const previous = collections.get(name);
            const current = indexById(parseDocuments(name, documents));
            const changedIds = [...current.keys()].filter((id) => !isEqual(current.get(id), previous.get(id)));
            const removedIds = [...previous.keys()].filter((id) => !current.has(id));
            if (changedIds.length === 0 && removedIds.length === 0) {
                return;
            }
            collections.set(name, current);
            changedIds.forEach((id) => storage.putDocument(getStorageCollection(name), current.get(id)));
            removedIds.forEach((id) => storage.deleteDocument(getStorageCollection(name), id));
            events.emit('replicaChanged', { name, changedIds, removedIds });
        },
    };
}
