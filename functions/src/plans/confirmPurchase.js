import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { hashText } from '../hashText.js';
import { getPlanFields } from './planLimits.js';

const MAX_RECEIPT_LENGTH = 65_536;

export const confirmPurchase = {
    schema: z.object({ networkId: idSchema, receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
    authorize: requireOwner,
    async handleRequest({ receipt }, { firestore, networkReference, verifyReceipt }) {
        const { transactionId, planTier } = await verifyReceipt(receipt);
        // A root collection, so that deleting the network does not make its receipt usable again.
        const receiptReference = firestore.collection('usedReceipts').doc(hashText(transactionId));
        await firestore.runTransaction(async (transaction) => {
            if ((await transaction.get(receiptReference)).exists) {
                throw new IngleError('RECEIPT_USED', `${receiptReference.path} already exists`);
            }
            transaction.create(receiptReference, { planTier, usedAt: FieldValue.serverTimestamp() });
            transaction.update(networkReference, getPlanFields(planTier));
        });
        return { planTier };
    },
};
