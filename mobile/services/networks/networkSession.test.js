import { MINUTE_MS } from '@ingle/domain/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addTestGateway } from '../../testing/testGateway';
import { createTestHome, runInAct } from '../../testing/testHome';
import { advanceTime, emitAppState, RELAY_CONNECT_MS } from '../../testing/testPhone';

const getDocuments = (home) => home.getSession().store.getState().documents;
const getLinkStatus = (home, hubId) => home.getSession().store.getState().links[hubId];

async function listStorageKeys(pattern) {
    return (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));
}

async function openHomeWithGateway() {
    const home = await createTestHome();
    const gateway = await addTestGateway(home);
    const lock = await runInAct(() => gateway.addSimulatedDevice('lock'));
    await runInAct(() => gateway.addSimulatedDevice('dimmer'));
    const closeNetwork = await runInAct(home.getSession().open, RELAY_CONNECT_MS);
    return { home, gateway, lock, closeNetwork };
}

describe('documents', () => {
    test('keeps them when Firestore goes offline', async () => {
        const home = await createTestHome();
        await runInAct(home.getSession().open);
        await home.addZone('Hall');

        await runInAct(() => home.restartApp(() => home.cloud.setReachable(false)));

        expect(getDocuments(home).zones).toMatchObject([{ name: 'Hall' }]);
    });

    test('does not show an edit that failed', async () => {
        const home = await createTestHome();
        await runInAct(home.getSession().open);
        home.cloud.setReachable(false);

        const write = home
            .getSession()
            .writeDocuments([{ collection: 'zones', id: 'hall', data: { name: 'Hall', order: 0 } }]);

        await expect(write).rejects.toMatchObject({ code: 'CLOUD_UNREACHABLE' });
        expect(getDocuments(home).zones).toEqual([]);
    });

    test('drops those that a narrowed grant does not cover', async () => {
        const home = await createTestHome();
        await runInAct(home.getSession().open);
        const hallId = await home.addZone('Hall');
        await home.addZone('Bedroom');
        await home.writeDocument('scenes', { name: 'Good night', actions: [] });

        await home.updateMembership({ role: 'member', accessMode: 'zones', zoneIds: [hallId] });

        expect(getDocuments(home)).toMatchObject({ zones: [{ name: 'Hall' }], scenes: [], memberships: [] });
    });

    test('erases a network when the server reports the membership as revoked', async () => {
        const { home } = await openHomeWithGateway();

        await home.updateMembership({ status: 'revoked' });

        expect(home.getSession()).toBeUndefined();
        expect(await listStorageKeys(new RegExp(home.networkId))).toEqual([]);
    });
});

describe('a gateway', () => {
    test('has its cached state before any connection', async () => {
        const { home, gateway, lock } = await openHomeWithGateway();

        await home.restartApp();

        expect(home.getResource(lock.id).state.lock.locked).toBe(true);
        expect(getLinkStatus(home, gateway.hubId)).toMatchObject({ state: 'connecting', hasSnapshot: true });
    });

    test('has its clock confirmed by the owner', async () => {
        const { gateway } = await openHomeWithGateway();

        expect(gateway.hub.settings.isClockConfirmed()).toBe(true);
    });

    test('has a session only while the app is in the foreground', async () => {
        const { gateway } = await openHomeWithGateway();
        const sessionCounts = [];

        for (const appState of ['inactive', 'background', 'active']) {
            await runInAct(() => emitAppState(appState), RELAY_CONNECT_MS);
            sessionCounts.push(gateway.getSessionCount());
        }

        expect(sessionCounts).toEqual([1, 0, 1]);
    });

    test('is probed for its state without a lasting session', async () => {
        const { home, gateway, lock, closeNetwork } = await openHomeWithGateway();
        closeNetwork();
        await runInAct(() => gateway.setSimulatedValue(lock, 'lock', false));

        await runInAct(home.getSession().probeLinks, RELAY_CONNECT_MS);

        expect(home.getResource(lock.id).state.lock.locked).toBe(false);
        expect(gateway.getSessionCount()).toBe(0);
    });

    test('has a narrowed grant applied to its cached state', async () => {
        const { home, gateway, lock } = await openHomeWithGateway();
        await runInAct(() => gateway.setReachable(false));

        await home.updateMembership({
            role: 'member',
            accessMode: 'resources',
            resourceIds: [lock.id],
            canControl: false,
        });

        expect(home.getSession().items.listItems('resources')).toMatchObject([{ id: lock.id, canControl: false }]);
        expect(home.getSession().items.listItems('devices')).toEqual([]);
    });

    test('has its cached state hidden once a grant expires', async () => {
        const { home, gateway, lock } = await openHomeWithGateway();
        await runInAct(() => gateway.setReachable(false));
        await home.updateMembership({ role: 'member', accessExpiresAt: Date.now() + MINUTE_MS });
        expect(home.getResource(lock.id)).toBeDefined();

        await advanceTime(2 * MINUTE_MS);

        expect(home.getResource(lock.id)).toBeUndefined();
    });

    test('has its cached state erased when it refuses the key', async () => {
        const { home, gateway, lock } = await openHomeWithGateway();

        await runInAct(() => gateway.hub.replica.replaceCollection('clientKeys', []));

        expect(home.getResource(lock.id)).toBeUndefined();
        expect(await listStorageKeys(/snapshot/)).toEqual([]);
    });
});

test('drops the zones of a member whose access has expired', async () => {
    const home = await createTestHome();
    await runInAct(home.getSession().open);
    await home.addZone('Hall');
    await home.updateMembership({ role: 'member', accessExpiresAt: Date.now() + MINUTE_MS });
    expect(getDocuments(home).zones).toHaveLength(1);

    await advanceTime(2 * MINUTE_MS);

    expect(getDocuments(home).zones).toEqual([]);
});

describe('the embedded hub', () => {
    test('keeps its devices and their state across a restart with no internet', async () => {
        const home = await createTestHome();
        const dimmer = await home.addDevice('dimmer');
        await home.setValue(dimmer.id, 'level', 40);

        await runInAct(() => home.restartApp(() => home.cloud.setReachable(false)));

        expect(getLinkStatus(home, home.hubId).state).toBe('local');
        expect(home.getResource(dimmer.id).state.level.percent).toBe(40);
    });

    test('never mutates an item that the app holds', async () => {
        const home = await createTestHome();
        const dimmer = await home.addDevice('dimmer');

        await home.setValue(dimmer.id, 'level', 40);

        expect(dimmer.state.level.percent).toBe(100);
    });

    test('leaves a corrupt store in place and says so', async () => {
        const home = await createTestHome();
        await home.addDevice('dimmer');
        const [storeKey] = await listStorageKeys(/store#0$/);
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

        await runInAct(() => home.restartApp(() => AsyncStorage.setItem(storeKey, '{"formatVer')));

        expect(getLinkStatus(home, home.hubId)).toMatchObject({ state: 'offline', errorCode: 'EMBEDDED_HUB_CORRUPT' });
        expect(await AsyncStorage.getItem(storeKey)).toBe('{"formatVer');
    });

    test('does not run on another phone of the owner', async () => {
        const home = await createTestHome();
        await home.addDevice('dimmer');

        await runInAct(() => home.restartApp(() => AsyncStorage.clear()));

        expect(getLinkStatus(home, home.hubId)).toMatchObject({ state: 'offline', errorCode: 'HUB_ON_OTHER_PHONE' });
    });
});
