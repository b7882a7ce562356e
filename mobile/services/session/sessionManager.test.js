import AsyncStorage from '@react-native-async-storage/async-storage';
import { addTestGateway } from '../../testing/testGateway';
import { createTestHome, runInAct } from '../../testing/testHome';
import { advanceTime, createTestPhone, RELAY_CONNECT_MS, TEST_LOGIN } from '../../testing/testPhone';
import { STALE_TIMEOUT_MS } from './networkList';

async function listCacheKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));
}

const listClientKeys = (home) => home.cloud.queryDocuments({ collectionGroupId: 'clientKeys' });

test('registers the key of this phone in a new network', async () => {
    const home = await createTestHome();

    await advanceTime(1);

    expect(listClientKeys(home)).toMatchObject([{ id: home.getAccount().publicKey, phoneName: 'Test phone' }]);
});

test('opens from the cache, and marks it stale, while Auth never reports', async () => {
    const home = await createTestHome();
    home.cloud.subscribeToAuth = () => () => {};

    await home.restartApp();
    expect(home.getSession().store.getState().documents.network).toMatchObject([{ name: 'Home' }]);

    await advanceTime(STALE_TIMEOUT_MS);
    expect(home.getAccount().store.getState().cloudState).toBe('stale');
});

test('keeps key and cache when Auth loses its session', async () => {
    const home = await createTestHome();
    const { publicKey } = home.getAccount();

    await runInAct(() => home.restartApp(home.cloud.signOut));

    expect(home.getAccount().store.getState().authState).toBe('missing');
    expect(home.getAccount().publicKey).toBe(publicKey);
    expect(home.getSession()).toBeDefined();
});

test.each([true, false])('erases key and cache on sign-out, with isReachable=%s', async (isReachable) => {
    const home = await createTestHome();
    await home.addDevice('dimmer');
    home.cloud.setReachable(isReachable);

    await runInAct(home.services.sessionManager.signOut, 60_000);

    expect(await listCacheKeys()).toEqual([]);
    expect(await home.services.secureStore.getItem(`keyPair.${home.userId}`)).toBeNull();
    expect(listClientKeys(home)).toHaveLength(isReachable ? 0 : 1);
});

test('keeps the devices of the embedded hub across a sign-out', async () => {
    const home = await createTestHome();
    const dimmer = await home.addDevice('dimmer');
    await runInAct(home.services.sessionManager.signOut);

    await runInAct(() => home.services.sessionManager.signIn(TEST_LOGIN));

    expect(home.getResource(dimmer.id)).toMatchObject({ online: true });
});

test("keeps the embedded hub's kit key in the secure store across a sign-out", async () => {
    const home = await createTestHome();
    await home.addDevice('dimmer');

    await runInAct(home.services.sessionManager.signOut);

    expect([...home.services.secureStore.values.keys()]).toEqual([`kitKeyPair.${home.userId}`]);
});

test('leaves nothing in storage after the account is deleted', async () => {
    const home = await createTestHome();
    await home.addDevice('dimmer');

    await runInAct(() => home.services.sessionManager.signOut({ isAccountDeleted: true }));

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(home.services.secureStore.values.size).toBe(0);
});

test('signs out once the server and a gateway both confirm that the phone was removed', async () => {
    const home = await createTestHome();
    const gateway = await addTestGateway(home);
    await runInAct(home.getSession().open, RELAY_CONNECT_MS);

    const minAuthTimeSeconds = Math.ceil(Date.now() / 1000);
    await runInAct(() => home.cloud.updateDocument(`users/${home.userId}`, { minAuthTimeSeconds }));
    expect(home.getAccount().store.getState().authState).toBe('revoked');
    await runInAct(() => gateway.hub.replica.replaceCollection('clientKeys', []));

    expect(home.getAccount()).toBeNull();
    expect(await listCacheKeys()).toEqual([]);
});

test('completes an interrupted sign-up, with its developer flag, after a restart', async () => {
    const phone = await createTestPhone();
    const failure = jest.spyOn(phone.cloud.functions, 'createUserProfile').mockRejectedValue(new Error('unreachable'));
    await runInAct(() =>
        phone.services.sessionManager.signUp({ ...TEST_LOGIN, displayName: 'Alex', isDeveloper: true }),
    );

    await runInAct(() => phone.restartApp(() => failure.mockRestore()), 1);

    expect(phone.getAccount().store.getState().profile).toMatchObject({ displayName: 'Alex', isDeveloper: true });
});

test('reports a failure of the secure store, and starts with the same key on a retry', async () => {
    const home = await createTestHome();
    const { publicKey } = home.getAccount();
    jest.spyOn(home.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));

    await home.restartApp();
    expect(home.services.sessionManager.store.getState().error.message).toBe('keychain is locked');

    await home.services.sessionManager.start();
    expect(home.getAccount().publicKey).toBe(publicKey);
});
