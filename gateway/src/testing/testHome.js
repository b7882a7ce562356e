import { after } from 'node:test';
import { createCleanupStack } from '../../../dev/cleanupStack.js';
import { createAccount } from '../../../dev/emulators/accounts.js';
import { startHome } from '../../../dev/startHome.js';

/** Starts a paired gateway process with a dimmer and a lock, for all the tests of the calling file. */
export async function startTestHome(gatewayOptions) {
    const cleanupStack = createCleanupStack();
    after(cleanupStack.runAll);

    async function createTestAccount() {
        const account = await createAccount();
        cleanupStack.add(account.close);
        return account;
    }

    const home = await startHome({ owner: await createTestAccount(), cleanupStack, ...gatewayOptions });
    const dimmer = await home.addDevice('dimmer', { name: 'Nursery lamp' });
    const lock = await home.addDevice('lock', { name: 'Garden gate' });
    const { keyPair } = home.client;

    return Object.assign(home, {
        cleanupStack,
        createTestAccount,
        dimmer,
        lock,
        keys: { keyPair, serverPublicKey: home.gateway.publicKey },
        createLevelAction: (percent) => ({ resourceId: dimmer.id, capability: 'level', value: percent }),
        /** Opens another session of the owner's phone, until the end of the test. */
        async connectOwner(testContext, options) {
            const client = await home.connectAccount(home.owner, { keyPair, ...options });
            testContext.after(client.close);
            return client;
        },
    });
}
