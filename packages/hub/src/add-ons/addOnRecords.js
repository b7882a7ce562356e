import { HOUR_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import isEqual from 'fast-deep-equal';
import { formatLocalDateTime } from './resourceHistory.js';

const RECORD_COLLECTION = 'addOnRecords';
// An embedded hub serializes its whole store at each commit.
const MAX_DELIVERY_COUNTS = { gateway: 50, embedded: 3 };
const MAX_BATCH_BYTES = 32 * 1024;
const MAX_BATCH_DURATION_MS = HOUR_MS;
const UNCONFIRMED = 'ADD_ON_DELIVERY_UNCONFIRMED';
const EMPTY_LOG = { deliveries: [], pendingDelivery: null };
const NO_RUN = { result: null, resultAt: null, errorCode: null, attemptedAt: null, failureCount: 0 };

// The store reads whole collections, so each payload has one of its own.
const getPayloadCollection = (deliveryId) => `addOnPayloads.${deliveryId}`;

/**
 * What the hub keeps for each installation: the last run, its result, and the log of deliveries, newest first.
 * `pendingDelivery` is stored before a call to the cloud, so that neither a lost response nor a crash hides it.
 */
export function createAddOnRecords({ hubId, hubKind, storage, sessions, settings, clock, createId }) {
    const records = new Map(storage.listDocuments(RECORD_COLLECTION).map((record) => [record.id, record]));
    // The app merges the items of all hubs by id.
    const getItemId = (addOnId) => `${hubId}_${addOnId}`;
    const isInstalled = ({ id, installationId }) => records.get(id)?.installationId === installationId;

    function saveRecord(record, putDocument = storage.putDocument) {
        records.set(record.id, record);
        putDocument(RECORD_COLLECTION, record);
        sessions.markChanged(RECORD_COLLECTION, getItemId(record.id));
    }

    /** Stores `payload` and returns its log entry. */
    function createDelivery(payload, errorCode) {
        const id = createId();
        storage.putDocument(getPayloadCollection(id), { id, payload });
        return {
            id,
            at: clock.getWallTimeMs(),
            scopes: payload.scopes,
            resourceCount: payload.resources.length,
            omittedResourceCount: payload.omittedResourceCount,
            byteCount: JSON.stringify(payload).length,
            attemptCount: 1,
            errorCode,
        };
    }

    function getPayload(deliveryId) {
        const [document] = storage.listDocuments(getPayloadCollection(deliveryId));
        if (!document) {
            throw new IngleError('NOT_FOUND', `deliveryId=${deliveryId} is not in the log`);
        }
        return document.payload;
    }

    function deletePayloads(deliveries) {
        deliveries.filter(Boolean).forEach(({ id }) => storage.deleteDocument(getPayloadCollection(id), id));
    }

    /** Consecutive unconfirmed attempts share one entry, so that the retries of an outage do not fill the log. */
    function appendDelivery(record, delivery) {
        const deliveries = [delivery, ...record.deliveries];
        const isRetry = [delivery, deliveries[1]].every(
            (entry) => entry?.errorCode === UNCONFIRMED && isEqual(entry.scopes, delivery.scopes),
        );
        if (isRetry) {
            deliveries[0] = { ...delivery, attemptCount: deliveries[1].attemptCount + 1 };
            deletePayloads(deliveries.splice(1, 1));
        }
        deletePayloads(deliveries.splice(MAX_DELIVERY_COUNTS[hubKind]));
        saveRecord({ ...record, deliveries });
    }

    /**
     * Appends `payload` to the newest entry if that is a batch with room, and otherwise starts one. A batch is stored
     * as `{ scopes, updates: [{ sentAt, payload }] }`. Appending shares the commit of the readings.
     */
    function appendUpdate(record, payload) {
        const { scopes } = payload;
        const at = clock.getWallTimeMs();
        const [newest, ...olderDeliveries] = record.deliveries;
        const hasRoom =
            newest?.updateCount > 0 && newest.byteCount < MAX_BATCH_BYTES && at - newest.at < MAX_BATCH_DURATION_MS;
        const entry = hasRoom ? newest : { id: createId(), at, scopes, errorCode: null };
        const update = { sentAt: formatLocalDateTime(at, settings.getTimeZone()), payload };
        const batch = { scopes, updates: [...(hasRoom ? getPayload(entry.id).updates : []), update] };
        storage.putDeferredDocument(getPayloadCollection(entry.id), { id: entry.id, payload: batch });
        const delivery = { ...entry, updateCount: batch.updates.length, byteCount: JSON.stringify(batch).length };
        if (hasRoom) {
            saveRecord({ ...record, deliveries: [delivery, ...olderDeliveries] }, storage.putDeferredDocument);
        } else {
            appendDelivery(record, delivery);
        }
    }

    /** With `isUnconfirmed`, the pending delivery enters the log. Otherwise it is discarded. */
    function endPendingDelivery(addOnId, { isUnconfirmed }) {
        const pendingDelivery = records.get(addOnId)?.pendingDelivery;
        if (!pendingDelivery) {
            return;
        }
        const record = { ...records.get(addOnId), pendingDelivery: null };
        if (isUnconfirmed) {
            appendDelivery(record, pendingDelivery);
        } else {
            deletePayloads([pendingDelivery]);
            saveRecord(record);
        }
    }

    function deleteRecord({ id, deliveries, pendingDelivery }) {
        deletePayloads([pendingDelivery, ...deliveries]);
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
                saveRecord({ ...EMPTY_LOG, ...record, id, installationId, grantedScopes, ...NO_RUN });
            }
        },

        beginPendingDelivery(addOnId, payload) {
            saveRecord({ ...records.get(addOnId), pendingDelivery: createDelivery(payload, UNCONFIRMED) });
        },
        endPendingDelivery,

        /** Does nothing if `installation` has been uninstalled meanwhile. */
        logDelivery(installation, { payload, errorCode = null }) {
            if (isInstalled(installation)) {
                appendDelivery(records.get(installation.id), createDelivery(payload, errorCode));
            }
        },

        /** Like `logDelivery`, for the frequent payloads that hold only the changed resources. */
        logUpdate(installation, { payload }) {
            if (isInstalled(installation)) {
                appendUpdate(records.get(installation.id), payload);
            }
        },

        getPayload,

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
