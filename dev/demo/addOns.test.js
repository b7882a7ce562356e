import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_ADD_ONS } from '@ingle/domain/add-ons/catalogue';
import { answerMessage } from '@ingle/domain/add-ons/chat/answerMessage';
import { createChatPayload } from '@ingle/domain/add-ons/chat/chatPayload';
import { installationSchema } from '@ingle/domain/add-ons/documents';
import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { parseReply } from '@ingle/domain/add-ons/reply';
import { findAnomalies } from '@ingle/functions/add-ons/services/anomalyWatch';
import { createEnergyReport } from '@ingle/functions/add-ons/services/energyReport';
import { findRoutines } from '@ingle/functions/add-ons/services/routineFinder';
import { startAddOnHub } from '@ingle/gateway/add-ons/testing/addOnHub';
import { collectHomeData } from '@ingle/hub/add-ons/homeData';
import { putInstallation } from '@ingle/hub/add-ons/testing/testInstallation';
import { createMemoryStore } from '@ingle/hub/storage/memoryStore';
import { createDemoTimeline, setUpDemoHub } from '../add-ons/setUpDemoHub.js';
import { GRANTED_SCOPES_BY_ADD_ON_ID } from './addOns.js';
import { createBatchingStore } from './batchingStore.js';
import { DEMO_ZONES } from './layout.js';

const RESULT_FUNCTIONS_BY_ADD_ON_ID = {
    'energy-report': createEnergyReport,
    'anomaly-watch': findAnomalies,
    'routine-finder': findRoutines,
};

function createInstallation(addOnId) {
    return installationSchema.parse({
        ...BUILT_IN_ADD_ONS.find(({ id }) => id === addOnId),
        grantedScopes: GRANTED_SCOPES_BY_ADD_ON_ID[addOnId],
        installationId: 'first',
        idKey: '1'.repeat(64),
    });
}

/** Runs a cloud add-on on the hub's payload, and returns its result under real ids. */
async function computeResult({ context, clock }, addOnId) {
    const installation = createInstallation(addOnId);
    const [homeData] = await Promise.all([collectHomeData(context, installation), clock.advanceBy(0)]);
    const result = RESULT_FUNCTIONS_BY_ADD_ON_ID[addOnId](createPayload(homeData, installation));
    return parseReply({ result }, indexByAlias(installation.idKey, homeData.resources)).result;
}

/** Returns the type of Chat control's answer, followed by the resource id and value of each item. */
function sendChatMessage({ owner }, text) {
    const installation = createInstallation('chat-control');
    const resources = owner.listItems('resources');
    const payload = createChatPayload({ text, temperatureUnit: 'C', resources, zones: DEMO_ZONES }, installation);
    const { type, items } = answerMessage(payload);
    const resourcesByAlias = indexByAlias(installation.idKey, resources);
    return [type, ...items.flatMap(({ resourceId, value }) => [resourcesByAlias.get(resourceId).id, value])];
}

test('the demo home', async (context) => {
    const timeline = createDemoTimeline();
    const store = createBatchingStore(createMemoryStore());
    const home = await startAddOnHub(context, { store, clock: timeline.clock, timeZone: timeline.timeZone });
    // A subscribed owner would be sent every change of the two weeks. The restart reconnects it.
    home.context.sessions.endAllSessions();
    await setUpDemoHub(home, timeline);
    await timeline.runToEnd();
    await home.restart();

    await context.test('Energy report ranks the fridge first and finds each standby load', async () => {
        const report = await computeResult(home, 'energy-report');

        assert.equal(report.consumers[0].resourceId, 'fridge');
        assert.deepEqual(report.standbyLoads.slice(1), [
            { resourceId: 'tvSocket', powerW: 14 },
            { resourceId: 'deskSocket', powerW: 9 },
        ]);
        assert.ok(Math.abs(report.weekKwh / report.previousWeekKwh - 1) < 0.15);
    });

    await context.test('Anomaly watch finds the fridge that ran without a pause', async () => {
        const [{ resourceId, series, value, usualValue }] = (await computeResult(home, 'anomaly-watch')).anomalies;

        assert.deepEqual([resourceId, series], ['fridge', 'powerW']);
        assert.ok(value > 3 * usualValue, `value=${value}, usualValue=${usualValue}`);
    });

    await context.test('Routine finder suggests the weekday coffee', async () => {
        const { routines } = await computeResult(home, 'routine-finder');

        const { time, days } = routines.find(({ action }) => action.resourceId === 'coffeeMaker' && action.value);
        assert.deepEqual(days, [1, 2, 3, 4, 5]);
        assert.ok(time >= '06:45' && time <= '06:55', `time=${time}`);
    });

    await context.test('Chat control sets the bedroom and reads the front door', () => {
        assert.deepEqual(sendChatMessage(home, 'set the bedroom to 21'), ['commands', 'bedroomValve', 21]);
        assert.deepEqual(sendChatMessage(home, 'is the front door locked?'), ['readings', 'frontDoor', true]);
    });

    await context.test('History archive has a file for each past day', async () => {
        putInstallation(home, createInstallation('history-archive'));

        const { files } = await home.owner.sendRequest('listArchiveFiles');
        const { text } = await home.owner.sendRequest('readArchiveFile', { date: files[0].date, includesNames: true });

        assert.equal(files.length, 14);
        assert.match(text, /^"Fridge","Kitchen",id_\w+,[\d-]+ [\d:]+,socket,meter,powerW,\d+,device$/m);
    });
});

for (const addOnId of Object.keys(RESULT_FUNCTIONS_BY_ADD_ON_ID)) {
    test(`${addOnId} says that a new home with one socket has too little history`, async (context) => {
        const home = await startAddOnHub(context);
        await home.addSimulatedDevice('socket');

        assert.equal((await computeResult(home, addOnId)).kind, 'tooLittleHistory');
    });
}
