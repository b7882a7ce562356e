import { IngleError } from '@ingle/domain/errors';
import isEqual from 'fast-deep-equal';

const RECORD_COLLECTION = 'addOnRecords';
// An embedded hub serializes its whole store at each commit.
const MAX_DELIVERY_COUNTS = { gateway: 50, embedded: 3 };
const NO_RUN = { result: null, resultAt: null, errorCode: null, attemptedAt: null, failureCount: 0 };

// The store reads whole collections, so each payload has one of its own.
const getPayloadCollection = (deliveryId) => `addOnPayloads.${deliveryId}`;

/** What the hub keeps for each installation: the last run, its result, and the log of deliveries, newest first. */
export function createAddOnRecords({ hubId, hubKind, storage, sessions, clock, createId }) {
    const records = new Map(storage.listDocuments(RECORD_COLLECTION).map((record) => [record.id, record]));
    // The app merges the items of all hubs by id.
    const getItemId = (addOnId) => `${hubId}_${addOnId}`;

    function saveRecord(record) {
        records.set(record.id, record);
        storage.putDocument(RECORD_COLLECTION, record);
        sessions.markChanged(RECORD_COLLECTION, getItemId(record.id));
    }

    function deletePayloads(deliveries) {
        deliveries.forEach(({ id }) => storage.deleteDocument(getPayloadCollection(id), id));
    }

    function deleteRecord({ id, deliveries }) {
        deletePayloads(deliveries);
        records.delete(id);
        storage.deleteDocument(RECORD_COLLECTION, id);
        sessions.markChanged(RECORD_COLLECTION, getItemId(id));
    }

    return {
        getRecord: (addOnId) => records.get(addOnId),
        listAddOnIds: () => [...records.keys()],
        updateRecord: (addOnId, changes) => saveRecord({ ...records.get(addOnId), ...changes }),

        /** Other scopes discard the result. Uninstalling, which passes no `installation`, also discards the log. */
        applyInstallation(addOnId, installation) {
            if (records.has(addOnId) && records.get(addOnId).installationId !== installation?.installationId) {
                deleteRecord(records.get(addOnId));
            }
            const record = records.get(addOnId);
            if (installation && !isEqual(record?.grantedScopes, installation.grantedScopes)) {
                const { id, installationId, grantedScopes } = installation;
                saveRecord({ id, installationId, grantedScopes, deliveries: record?.deliveries ?? [], ...NO_RUN });
            }
        },

        /** Does nothing if `installation` has been uninstalled meanwhile. */
        logDelivery(installation, { payload, errorCode = null }) {
            const record = records.get(installation.id);
            if (record?.installationId !== installation.installationId) {
                return;
            }
            const delivery = {
                id: createId(),
                at: clock.getWallTimeMs(),
                scopes: payload.scopes,
                resourceCount: payload.resources.length,
                omittedResourceCount: payload.omittedResourceCount,
                byteCount: JSON.stringify(payload).length,
                errorCode,
            };
            const deliveries = [delivery, ...record.deliveries];
            deletePayloads(deliveries.splice(MAX_DELIVERY_COUNTS[hubKind]));
            storage.putDocument(getPayloadCollection(delivery.id), { id: delivery.id, payload });
            saveRecord({ ...record, deliveries });
        },

        getPayload(deliveryId) {
            const [document] = storage.listDocuments(getPayloadCollection(deliveryId));
            if (!document) {
                throw new IngleError('NOT_FOUND', `deliveryId=${deliveryId} is not in the log`);
            }
            return document.payload;
        },

        collections: {
            [RECORD_COLLECTION]: {
                listIds: () => [...records.keys()].map(getItemId),
                getItem(id, viewer) {
                    const record = records.get(id.slice(getItemId('').length));
                    return viewer.isOwner && record ? { ...record, id, addOnId: record.id } : null;
                },
            },
        },
    };
}
