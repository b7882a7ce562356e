import { hasFullAccess, isOwner } from '@ingle/domain/access';
import { clientKeySchema, hubSchema, membershipSchema, networkSchema, zoneSchema } from '@ingle/domain/documents';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';

const documentSchema = z.looseObject({ id: idSchema });
const automationSchema = documentSchema.extend({ name: z.string(), actions: z.array(z.looseObject({})) });

export const SCHEMAS_BY_COLLECTION = {
    network: networkSchema.loose(),
    hubs: hubSchema.loose(),
    clientKeys: clientKeySchema.loose(),
    zones: zoneSchema.loose(),
    scenes: automationSchema,
    rules: automationSchema.extend({ conditions: z.array(z.looseObject({})) }),
    memberships: membershipSchema.extend({ networkId: idSchema }).loose(),
    installations: documentSchema,
    invites: documentSchema,
    addOns: documentSchema,
};

export const COLLECTION_NAMES = Object.keys(SCHEMAS_BY_COLLECTION);

/** What the network list and the links need, also for a network that is not open. */
export const SUMMARY_COLLECTION_NAMES = ['network', 'hubs', 'clientKeys'];

/** Whether the cache or the server has supplied each collection in `names` to a network session's state. */
export function hasCollections({ documents }, names = COLLECTION_NAMES) {
    return names.every((name) => documents[name] !== undefined);
}

/** Returns, for each collection name, the Firestore queries that the security rules allow `membership` to run. */
export function getDocumentSources(membership) {
    const { networkId, id: userId, accessMode, zoneIds, accessExpiresAt } = membership;
    const hasExpired = accessExpiresAt !== null && accessExpiresAt <= Date.now();
    const networkPath = `networks/${networkId}`;
    const createSource = (name, filters) => ({ collectionPath: `${networkPath}/${name}`, filters });
    const createZoneSource = (id) => ({ documentPath: `${networkPath}/zones/${id}`, documentId: id });
    const grantedZoneSources = accessMode === 'zones' ? [...new Set(zoneIds)].map(createZoneSource) : [];
    const restrictSource = (isAllowed, source) => (isAllowed(membership) ? [source] : []);

    return {
        network: [{ documentPath: networkPath }],
        hubs: [createSource('hubs')],
        clientKeys: [createSource('clientKeys', isOwner(membership) ? {} : { userId })],
        zones: hasFullAccess(membership) ? [createSource('zones')] : grantedZoneSources,
        scenes: restrictSource(hasFullAccess, createSource('scenes')),
        rules: restrictSource(hasFullAccess, createSource('rules')),
        memberships: restrictSource(isOwner, createSource('memberships')),
        installations: restrictSource(isOwner, createSource('installations')),
        invites: restrictSource(isOwner, { collectionPath: 'invites', filters: { networkId, status: 'open' } }),
        addOns: [{ collectionPath: 'addOns' }],
        ...(hasExpired && { zones: [], scenes: [], rules: [] }),
    };
}

/** Whether a snapshot of `source` would hold `document`, if it exists. */
export function isCoveredBySource(source, document) {
    return source.documentId === undefined || source.documentId === document.id;
}

/** Returns the valid `documents`, without the tombstones of hubs: zones by `order`, hubs by age, the rest by id. */
export function parseDocuments(name, documents) {
    const getRank = (document) => ({ zones: document.order, hubs: document.createdAt })[name] ?? 0;
    return documents
        .map((document) => SCHEMAS_BY_COLLECTION[name].safeParse(document).data)
        .filter((document) => document && !(name === 'hubs' && document.status === 'removed'))
        .sort((first, second) => getRank(first) - getRank(second) || (first.id < second.id ? -1 : 1));
}
