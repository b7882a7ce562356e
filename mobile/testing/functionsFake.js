import { grantSchema } from '@ingle/domain/documents';
import { IngleError } from '@ingle/domain/errors';
import { PLANS } from '@ingle/domain/plans';

/** Stands in for the callables that the data layer needs. Each is `(data, user) => result`. */
export function createFunctionsFake({ getDocument, setDocument, updateDocument, queryDocuments }) {
    let networkCount = 0;

    function setDeviceSlot({ networkId, slotId }, slot) {
        const collectionPath = `networks/${networkId}/deviceSlots`;
        setDocument(`${collectionPath}/${slotId}`, slot);
        updateDocument(`networks/${networkId}`, { deviceCount: queryDocuments({ collectionPath }).length });
    }

    return {
        createUserProfile(profile, { userId, email }) {
            setDocument(`users/${userId}`, { ...profile, email, preferences: {} });
        },

        createNetwork({ name }, { userId }) {
            networkCount += 1;
            const networkId = `network${networkCount}`;
            const { displayName, isDeveloper } = getDocument(`users/${userId}`);
            const plan = { planTier: 'free', ...PLANS.free };
            setDocument(`networks/${networkId}`, { name, ownerId: userId, sites: [], deviceCount: 0, ...plan });
            setDocument(`networks/${networkId}/memberships/${userId}`, {
                ...grantSchema.parse({ accessMode: 'all', canControl: true }),
                networkId,
                userId,
                displayName,
                isDeveloper,
                role: 'owner',
                status: 'active',
                accessVersion: 0,
                joinedAt: Date.now(),
            });
            return { networkId };
        },

        registerClientKey(clientKey, { userId }) {
            const path = `networks/${clientKey.networkId}/clientKeys/${clientKey.publicKey}`;
            setDocument(path, { ...clientKey, userId, createdAt: Date.now() });
        },

        unregisterClientKey({ publicKey }) {
            for (const { networkId } of queryDocuments({ collectionGroupId: 'clientKeys', filters: { publicKey } })) {
                setDocument(`networks/${networkId}/clientKeys/${publicKey}`, null);
            }
        },

        registerHub({ networkId, hubId, ...hub }) {
            setDocument(`networks/${networkId}/hubs/${hubId}`, { ...hub, status: 'active', createdAt: Date.now() });
        },

        removeHub: ({ networkId, hubId }) =>
            updateDocument(`networks/${networkId}/hubs/${hubId}`, { status: 'removed' }),

        reserveDeviceSlot(data) {
            const { deviceCount, deviceLimit } = getDocument(`networks/${data.networkId}`);
            if (deviceCount >= deviceLimit) {
                throw new IngleError('DEVICE_LIMIT_REACHED', `deviceCount=${deviceCount} is at deviceLimit`);
            }
            setDeviceSlot(data, { hubId: data.hubId });
        },

        releaseDeviceSlot: (data) => setDeviceSlot(data, null),
    };
}
