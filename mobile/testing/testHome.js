import { act } from '@testing-library/react-native';
import { advanceTime, createTestPhone, TEST_LOGIN } from './testPhone';

/** Runs `action` and its immediate consequences inside `act`, and returns its result. */
export async function runInAct(action, durationMs = 0) {
    let result;
    await act(async () => {
        [result] = await Promise.all([action(), advanceTime(durationMs)]);
        await advanceTime();
    });
    return result;
}

/** Returns a test phone whose user, a developer, owns the network "Home". Devices run on its real embedded hub. */
export async function createTestHome({ isDeveloper = true } = {}) {
    const phone = await createTestPhone();
    await runInAct(() => phone.services.sessionManager.signUp({ ...TEST_LOGIN, displayName: 'Alex', isDeveloper }));
    const { userId, embeddedHubId: hubId, createNetwork } = phone.getAccount();
    const networkId = await runInAct(() => createNetwork('Home'));
    const membershipPath = `networks/${networkId}/memberships/${userId}`;
    let documentCount = 0;

    const getSession = () => phone.getAccount().getNetworkSession(networkId);
    const sendRequest = (method, params) => runInAct(() => getSession().sendRequest(hubId, method, params));

    /** Writes a zone, scene or rule, and returns its id. */
    async function writeDocument(collection, { id = `document${documentCount}`, ...data }) {
        documentCount += 1;
        await runInAct(() => getSession().writeDocuments([{ collection, id, data }]));
        return id;
    }

    return Object.assign(phone, {
        userId,
        networkId,
        hubId,
        getSession,
        sendRequest,
        writeDocument,
        getPath: (subpath = '') => `/networks/${networkId}/${subpath}`,
        getResource: (resourceId) => getSession().items.getItem('resources', resourceId),
        addZone: (name) => writeDocument('zones', { name, order: documentCount }),
        updateNetwork: (changes) => runInAct(() => phone.cloud.updateDocument(`networks/${networkId}`, changes)),

        /** Changes the user's own membership, for example to `{ role: 'member', canControl: false }`. */
        updateMembership(changes) {
            const accessVersion = phone.cloud.getDocument(membershipPath).accessVersion + 1;
            return runInAct(() => phone.cloud.updateDocument(membershipPath, { ...changes, accessVersion }));
        },

        /** Restarts the app with an empty cache, and withholds the snapshots whose path matches `pathPattern`. */
        restartWithoutSnapshots(pathPattern) {
            phone.cloud.withholdSnapshots(pathPattern);
            return runInAct(() => phone.restartApp(phone.getAccount().cache.erase));
        },

        /** Adds a device of the simulated catalogue, and returns its resource. */
        async addDevice(model, fields) {
            await runInAct(getSession().ensureEmbeddedHub);
            const { resourceId } = await sendRequest('addSimulatedDevice', { model, name: model, ...fields });
            return phone.getResource(resourceId);
        },

        /** Changes a value at the device itself. `path` is `capability` or `capability.attribute`. */
        setValue(resourceId, path, value) {
            const [capability, attribute] = path.split('.');
            return sendRequest('setSimulatedValue', { resourceId, capability, attribute, value });
        },
    });
}
