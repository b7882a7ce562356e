import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestHome, runInAct } from '../../testing/testHome';

const INSTALLATION = { installationId: 'first' };

async function listLogKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('addOnLog'));
}

/** Opens a home, and logs one payload for each of `messages`. */
async function openHomeWithLog(messages) {
    const home = await createTestHome();
    const setInstallation = (installation) =>
        home.cloud.setDocument(`networks/${home.networkId}/installations/chat-control`, installation);
    await runInAct(() => setInstallation(INSTALLATION));
    await runInAct(home.getSession().open);
    const { logDelivery, store } = home.getSession().addOnLog;
    await runInAct(() =>
        messages.forEach((message) => logDelivery(INSTALLATION, { message, scopes: [], resources: [] })),
    );
    const listMessages = () => store.getState().deliveries.map(({ payload }) => payload.message);
    return Object.assign(home, { setInstallation, listMessages });
}

test('keeps the last 50 deliveries, newest first', async () => {
    const messages = Array.from({ length: 51 }, (_, index) => index);

    const home = await openHomeWithLog(messages);

    expect(home.listMessages()).toEqual(messages.slice(1).reverse());
});

test.each([
    [2, 100_000],
    [1, 300_000],
])('keeps %i of 3 deliveries of %i bytes each', async (expectedCount, byteCount) => {
    const home = await openHomeWithLog(Array(3).fill('x'.repeat(byteCount)));

    expect(home.listMessages().length).toBe(expectedCount);
});

test('keeps the log when the scopes change', async () => {
    const home = await openHomeWithLog(['on']);

    await runInAct(() => home.setInstallation({ ...INSTALLATION, grantedScopes: [] }));

    expect(home.listMessages()).toEqual(['on']);
});

test.each([
    ['uninstalling', (home) => home.setInstallation(null)],
    ['a new installation', (home) => home.setInstallation({ installationId: 'second' })],
    ['signing out', (home) => home.services.sessionManager.signOut()],
])('%s erases the stored log', async (_title, runAction) => {
    const home = await openHomeWithLog(['on']);
    expect(await listLogKeys()).not.toEqual([]);

    await runInAct(() => runAction(home));

    expect(await listLogKeys()).toEqual([]);
});
