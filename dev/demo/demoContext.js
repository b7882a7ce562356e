import { createSimulatorControls } from '../startHome.js';

/**
 * Each module may export `setUp(demo)`, which adds devices and schedules activity at the start of the simulated
 * history, and `finishSetUp(home)`, which runs afterwards against the live gateway. Both run in this order.
 */
const MODULE_NAMES = ['layout', 'environment', 'household', 'incidents', 'climate', 'rules', 'addOns'];

export function importDemoModules() {
    return Promise.all(MODULE_NAMES.map((name) => import(`./${name}.js`)));
}

function addReplicaDocument({ replica }, collectionName, document) {
    replica.replaceCollection(collectionName, [...replica.listDocuments(collectionName), document]);
}

function openControls(hub, publicKey) {
    const session = hub.openSession({ publicKey, isRemote: false, sendEvent() {}, close() {} });
    return createSimulatorControls((method, params = {}) => session.handleRequest(method, params));
}

/** Returns the argument of each demo module's `setUp`. Its requests are the owner's; `member` has the member's. */
export function createDemoContext({ hub, timeline, ownerPublicKey, memberClientKey, writeCloudDocument }) {
    const ownerControls = openControls(hub, ownerPublicKey);
    addReplicaDocument(hub, 'clientKeys', memberClientKey);
    return {
        ...timeline,
        ...ownerControls,
        member: openControls(hub, memberClientKey.id),

        /** Adds a simulated device. `id` becomes the id of both the device and its resource. */
        addDevice: ({ id, ...fields }) =>
            ownerControls.sendRequest('importSimulatedDevice', { ...fields, deviceId: id, resourceId: id }),

        /** Writes a scene or rule to the hub's replica and, with `writeCloudDocument`, to Firestore. */
        async writeDocument(collectionName, document) {
            await writeCloudDocument?.(collectionName, document);
            addReplicaDocument(hub, collectionName, document);
        },
    };
}
