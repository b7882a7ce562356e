import { DAY_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { idSchema, timestampSchema } from '@ingle/domain/fields';
import { Bytes, Timestamp, collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import * as z from 'zod';
import { convertFirebaseError } from '../cloud/firebaseErrors.js';
import { readDocument } from '../cloud/serverSnapshots.js';
import { createTransport } from './transport.js';

// Only the TTL policy reads `expiresAt`. A long lifetime keeps it in the future when the sender's clock is wrong.
const DOCUMENT_LIFETIME_MS = DAY_MS;

const relayDocumentSchema = z.object({
    ts: timestampSchema,
    senderId: idSchema,
    sessionId: z.string().regex(/^[0-9a-f]{32}$/),
    sequenceNumber: z.int().min(0),
    receivedCount: z.int().min(0),
    value: z.custom((value) => value instanceof Bytes),
});

export function getRelayCollection(firestore, networkId) {
    return collection(firestore, 'networks', networkId, 'relay');
}

/** Returns the well-formed relay documents that a query snapshot adds, ordered by `sequenceNumber`. */
export function readAddedDocuments(snapshot) {
    return snapshot
        .docChanges()
        .filter((change) => change.type === 'added')
        .map((change) => relayDocumentSchema.safeParse(readDocument(change.doc)))
        .filter((result) => result.success)
        .map((result) => result.data)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/**
 * Returns one side of a relay session: a `transport` that writes one document per frame, and `receiveDocument` for
 * the peer's documents. Each document acknowledges `receivedCount` frames, whose documents their sender then deletes.
 */
export function createRelaySession({ firestore, networkId, sessionId, type, senderId, recipientId, onRelease }) {
    const relayCollection = getRelayCollection(firestore, networkId);
    const { transport, reportFrame, reportFailure } = createTransport({
        isRemote: true,
        peerId: recipientId,
        writeFrame,
        releaseResources: onRelease,
    });
    let sentCount = 0;
    let receivedCount = 0;
    let deletedCount = 0;

    function getReference(sequenceNumber) {
        return doc(relayCollection, `${sessionId}-${type}-${sequenceNumber}`);
    }

    function handleWriteError(error) {
        reportFailure(convertFirebaseError(error));
    }

    function writeFrame(frame) {
        const reference = getReference(sentCount);
        setDoc(reference, {
            msgId: reference.id,
            networkId,
            type,
            ts: serverTimestamp(),
            senderId,
            recipientId,
            sessionId,
            sequenceNumber: sentCount,
            receivedCount,
            expiresAt: Timestamp.fromMillis(Date.now() + DOCUMENT_LIFETIME_MS),
            value: Bytes.fromUint8Array(frame),
        }).catch(handleWriteError);
        sentCount += 1;
    }

    function deleteDeliveredDocuments(deliveredCount) {
        for (; deletedCount < Math.min(deliveredCount, sentCount); deletedCount += 1) {
            deleteDoc(getReference(deletedCount)).catch(handleWriteError);
        }
    }

    function receiveDocument(document) {
        if (document.sequenceNumber > receivedCount) {
            const message = `relay document has sequenceNumber=${document.sequenceNumber}, expected ${receivedCount}`;
            reportFailure(new IngleError('CONNECTION_LOST', message));
        } else if (document.sequenceNumber === receivedCount) {
            receivedCount += 1;
            reportFrame(document.value.toUint8Array());
            deleteDeliveredDocuments(document.receivedCount);
        }
    }

    return { transport, receiveDocument, reportFailure };
}
