import { addMember, createNetwork, updateNetwork, writeNetworkDocument } from './emulators/networks.js';
import { connectPhone } from './gateway/connectPhone.js';
import { pairGateway } from './gateway/pairGateway.js';
import { spawnGateway } from './gateway/spawnGateway.js';

/** Creates a network with no gateway, and returns it with helpers that act as its `owner`. */
export async function createEmptyHome({ owner, name, planTier }) {
    const networkId = await createNetwork(owner, { name, planTier });
    const writeDocument = (collectionName, document) =>
        writeNetworkDocument(owner, networkId, collectionName, document);
    let zoneCount = 0;
    return {
        owner,
        networkId,
        writeDocument,
        /** Returns the app route of a screen of this network. */
        getPath: (...subpaths) => ['/networks', networkId, ...subpaths].join('/'),
        addZone: (zoneName, fields) => writeDocument('zones', { name: zoneName, order: zoneCount++, ...fields }),
        addMember: (member, grant) => addMember(owner, networkId, member, grant),
        updateNetwork: (fields) => updateNetwork(networkId, fields),
    };
}

/** Returns requests that operate simulated devices. `path` is `capability` or `capability.attribute`. */
export function createSimulatorControls(sendRequest) {
    function createAction(resourceId, path, value) {
        const [capability, attribute] = path.split('.');
        return { resourceId, capability, attribute, value };
    }

    return {
        sendRequest,
        /** Changes a value at the device itself. */
        setValue: (resourceId, path, value) => sendRequest('setSimulatedValue', createAction(resourceId, path, value)),
        /** Changes a value as a member does in the app. */
        sendCommand: (resourceId, path, value) => sendRequest('executeCommand', createAction(resourceId, path, value)),
        setOnline: (deviceId, online) => sendRequest('setSimulatedOnline', { deviceId, online }),
    };
}

/** Creates a network, pairs a new gateway process to it, and connects the owner as `home.client`. */
export async function startHome({ owner, name, planTier, timeZone, cleanupStack, ...gatewayOptions }) {
    const gateway = await spawnGateway(gatewayOptions);
    cleanupStack.add(() => gateway.dispose());
    const emptyHome = await createEmptyHome({ owner, name, planTier });
    const { networkId } = emptyHome;
    const { hubId } = await pairGateway({ gateway, owner, networkId, timeZone });

    async function connectAccount(account, options) {
        const client = await connectPhone({ gateway, account, networkId, ...options });
        cleanupStack.add(() => client.close());
        return client;
    }

    const home = {
        ...emptyHome,
        ...createSimulatorControls((method, params = {}) => home.client.sendRequest(method, params)),
        hubId,
        gateway,
        client: await connectAccount(owner),
        connectAccount,
        getResource: (resourceId) => home.client.getItem('resources', resourceId),

        /** Adds a device of the simulated catalogue, and returns its resource. */
        async addDevice(model, fields) {
            const { resourceId } = await home.sendRequest('addSimulatedDevice', { model, name: model, ...fields });
            return home.getResource(resourceId);
        },

        /** Starts the stopped gateway, and replaces `home.client`. */
        async startGateway() {
            await gateway.start();
            home.client = await connectAccount(owner, { keyPair: home.client.keyPair });
        },

        async restartGateway() {
            await gateway.stop();
            await home.startGateway();
        },
    };
    return home;
}
