import { randomBytes, randomUUID } from 'node:crypto';
import { createIdKey } from '@ingle/domain/add-ons/idMapping';
import { scopesSchema } from '@ingle/domain/add-ons/scopes';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { requireOwner } from '../authorization.js';
import { requireDocument } from '../documents.js';
import { assertBelowLimit } from '../plans/planLimits.js';
import { getAddOnReference, getIdMappingReference, getInstallationReference } from './references.js';

const addOnRequestSchema = z.object({ networkId: idSchema, addOnId: idSchema });
const grantRequestSchema = addOnRequestSchema.extend({ grantedScopes: scopesSchema });

export function assertInstalled(installationSnapshot) {
    if (!installationSnapshot.exists) {
        throw new IngleError('ADD_ON_NOT_INSTALLED', `${installationSnapshot.ref.path} does not exist`);
    }
}

export function assertListed(addOnSnapshot) {
    if (!addOnSnapshot.exists) {
        throw new IngleError('ADD_ON_UNLISTED', `${addOnSnapshot.ref.path} does not exist`);
    }
}

/** Returns the catalogue entry, or throws if it does not request every one of `grantedScopes`. */
async function requireAddOn(transaction, firestore, { addOnId, grantedScopes }) {
    const addOn = await transaction.get(getAddOnReference(firestore, addOnId));
    assertListed(addOn);
    const unrequestedScope = grantedScopes.find((scope) => !addOn.get('scopes').includes(scope));
    if (unrequestedScope) {
        throw new IngleError('INVALID_REQUEST', `addOnId=${addOnId} does not request scope=${unrequestedScope}`);
    }
    return addOn.data();
}

export const installAddOn = {
    schema: grantRequestSchema,
    authorize: requireOwner,
    async handleRequest(params, { firestore, networkReference }) {
        const { addOnId } = params;
        await firestore.runTransaction(async (transaction) => {
            const { addOnLimit, sites } = await requireDocument(transaction, networkReference);
            const { name, runtime, history, intervalHours } = await requireAddOn(transaction, firestore, params);
            const installations = await transaction.get(networkReference.collection('installations'));
            if (installations.docs.some(({ id }) => id === addOnId)) {
                throw new IngleError('ADD_ON_ALREADY_INSTALLED', `addOnId=${addOnId} is already installed`);
            }
            if (runtime === 'gateway' && sites.length === 0) {
                throw new IngleError('GATEWAY_REQUIRED', `addOnId=${addOnId} has runtime=gateway`);
            }
            assertBelowLimit('ADD_ON_LIMIT_REACHED', installations.size, addOnLimit);

            const idMapping = { idKey: createIdKey(randomBytes) };
            if (runtime === 'cloud') {
                transaction.set(getIdMappingReference(networkReference, addOnId), idMapping);
            }
            transaction.create(getInstallationReference(networkReference, addOnId), {
                ...params,
                ...(runtime !== 'cloud' && idMapping),
                name,
                runtime,
                history,
                intervalHours,
                installationId: randomUUID(),
                installedAt: FieldValue.serverTimestamp(),
            });
        });
    },
};

export const updateAddOnScopes = {
    schema: grantRequestSchema,
    authorize: requireOwner,
    async handleRequest(params, { firestore, networkReference }) {
        const installationReference = getInstallationReference(networkReference, params.addOnId);
        await firestore.runTransaction(async (transaction) => {
            assertInstalled(await transaction.get(installationReference));
            await requireAddOn(transaction, firestore, params);
            transaction.update(installationReference, { grantedScopes: params.grantedScopes });
        });
    },
};

/** Does nothing for an add-on that is not installed. */
export const uninstallAddOn = {
    schema: addOnRequestSchema,
    authorize: requireOwner,
    async handleRequest({ addOnId }, { firestore, networkReference }) {
        await firestore
            .batch()
            .delete(getInstallationReference(networkReference, addOnId))
            .delete(getIdMappingReference(networkReference, addOnId))
            .commit();
    },
};
