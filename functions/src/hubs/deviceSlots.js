import { idSchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireHub } from '../authorization.js';
import { requireDocument } from '../documents.js';
import { assertBelowLimit } from '../plans/planLimits.js';
import { assertHubActive } from './hubs.js';

// Devices are not in Firestore. A slot is an opaque id that counts one device against the plan.

const schema = z.object({ networkId: idSchema, hubId: idSchema, slotId: idSchema });

/** Reserving a known `slotId` moves it to `hubId` without counting it again. */
export const reserveDeviceSlot = {
    schema,
    authorize: requireHub,
    async handleRequest({ hubId, slotId }, { firestore, networkReference }) {
        const slotReference = networkReference.collection('deviceSlots').doc(slotId);
        await firestore.runTransaction(async (transaction) => {
            const [hub, slot] = await transaction.getAll(networkReference.collection('hubs').doc(hubId), slotReference);
            assertHubActive(hub);
            if (!slot.exists) {
                const { deviceCount, deviceLimit } = await requireDocument(transaction, networkReference);
                assertBelowLimit('DEVICE_LIMIT_REACHED', deviceCount, deviceLimit);
                transaction.update(networkReference, { deviceCount: deviceCount + 1 });
            }
            transaction.set(slotReference, { hubId });
        });
    },
};

/** Does nothing for a slot that is already free or has moved to another hub. */
export const releaseDeviceSlot = {
    schema,
    authorize: requireHub,
    async handleRequest({ hubId, slotId }, { firestore, networkReference }) {
        const slotReference = networkReference.collection('deviceSlots').doc(slotId);
        await firestore.runTransaction(async (transaction) => {
            if ((await transaction.get(slotReference)).get('hubId') === hubId) {
                transaction.delete(slotReference);
                transaction.update(networkReference, { deviceCount: FieldValue.increment(-1) });
            }
        });
    },
};
