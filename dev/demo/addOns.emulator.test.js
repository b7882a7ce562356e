import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { getAddOnRecord } from '../add-ons/devCatalogue.js';
import { createCleanupStack } from '../cleanupStack.js';
import { createAccount } from '../emulators/accounts.js';
import { waitUntil } from '../gateway/waitUntil.js';
import { startHome } from '../startHome.js';
import { finishSetUp as installDemoAddOns } from './addOns.js';
import { startDemoHome } from './startDemoHome.js';

const cleanupStack = createCleanupStack();
after(cleanupStack.runAll);

async function createHomeOptions() {
    const owner = await createAccount();
    cleanupStack.add(owner.close);
    return { owner, cleanupStack, planTier: 'plus', timeZone: 'Europe/London' };
}

/** Runs an add-on until it answers: the emulator can take longer than the reply timeout to start a function. */
function getResult(home, addOnId) {
    return waitUntil(async () => {
        await waitUntil(() => getAddOnRecord(home, addOnId));
        await home.sendRequest('runAddOn', { addOnId });
        const { errorCode, result } = getAddOnRecord(home, addOnId);
        assert.ok([null, 'ADD_ON_TIMEOUT', 'CLOUD_UNREACHABLE'].includes(errorCode), `errorCode=${errorCode}`);
        return result;
    });
}

describe('the demo home', () => {
    let home;
    before(async () => (home = await startDemoHome(await createHomeOptions())));

    test('Energy report ranks the fridge first and finds each standby load', async () => {
        const report = await getResult(home, 'energy-report');

        assert.equal(report.consumers[0].resourceId, 'fridge');
        assert.deepEqual(report.standbyLoads.slice(1), [
            { resourceId: 'tvSocket', powerW: 14 },
            { resourceId: 'deskSocket', powerW: 9 },
        ]);
        assert.ok(Math.abs(report.weekKwh / report.previousWeekKwh - 1) < 0.15);
    });

    test('Anomaly watch finds the fridge that ran without a pause', async () => {
        const [{ resourceId, series, value, usualValue }] = (await getResult(home, 'anomaly-watch')).anomalies;

        assert.deepEqual([resourceId, series], ['fridge', 'powerW']);
        assert.ok(value > 3 * usualValue, `value=${value}, usualValue=${usualValue}`);
    });

    test('Routine finder suggests the weekday coffee', async () => {
        const { routines } = await getResult(home, 'routine-finder');

        const { time, days } = routines.find(({ action }) => action.resourceId === 'coffeeMaker' && action.value);
        assert.deepEqual(days, [1, 2, 3, 4, 5]);
        assert.ok(time >= '06:45' && time <= '06:55', `time=${time}`);
    });

    test('History archive has a file for each past day', async () => {
        await waitUntil(() => getAddOnRecord(home, 'history-archive'));

        const { files } = await home.sendRequest('listArchiveFiles');
        const { text } = await home.sendRequest('readArchiveFile', { date: files[0].date, includesNames: true });

        // Near midnight, a DST change or the time that the set-up takes moves the count by one.
        assert.ok(Math.abs(files.length - 14) <= 1, `files.length=${files.length}`);
        assert.match(text, /^"Fridge","Kitchen",id_\w+,[\d-]+ [\d:]+,socket,meter,powerW,\d+,device$/m);
    });
});

describe('a new home with one socket', () => {
    let home;
    before(async () => {
        home = await startHome(await createHomeOptions());
        await home.addDevice('socket');
        await installDemoAddOns(home);
    });

    for (const addOnId of ['energy-report', 'anomaly-watch', 'routine-finder']) {
        test(`${addOnId} says that it has too little history`, async () => {
            assert.equal((await getResult(home, addOnId)).kind, 'tooLittleHistory');
        });
    }
});
