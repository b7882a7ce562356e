// Kills a gateway under load, again and again. Its kit devices run in this process, so they outlive each kill.
import { cp, rm } from 'node:fs/promises';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { createRule, createSchedule, createSwitchAction } from '@ingle/domain/rules/testing/ruleBuilders';
import { getDatabasePath } from '@ingle/gateway/storage/dataDirectory';
import { createSqliteStore } from '@ingle/gateway/storage/sqliteStore';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { createAccount } from '../emulators/accounts.js';
import { addLocalDevice, createRelayDefinition, createSensorDefinition } from '../kit/localDevices.js';
import { startHome } from '../startHome.js';
import { waitUntil } from './waitUntil.js';

export const MAX_LOST_READINGS_MS = 2 * SECOND_MS;

const SEED = 1;
const FIRST_OCCURRENCE_MS = Date.parse('2027-01-11T12:00:00Z');
const REPORT_INTERVAL_MS = 5;
// Keeps a fast machine within the gateway's limit of 100 requests a second.
const CHANGE_INTERVAL_MS = 10;

// A change or a scheduled run commits the readings with it, so each kind of round leaves out what would hide its loss.
// `occurrenceAfterKillMs` is the time from the kill to the occurrence of the daily rule.
// With `endsWithChange`, the kill follows an acknowledgement at once, when a late commit is most likely to be lost.
// With `awaitsRun`, the kill waits for the scheduled run, so that a slow machine also has a run that could repeat.
const ROUND_KINDS = [
    { loadMs: { min: 2100, max: 3100 }, occurrenceAfterKillMs: { min: 30_000, max: 30_000 } },
    {
        hasChanges: true,
        awaitsRun: true,
        loadMs: { min: 100, max: 1100 },
        occurrenceAfterKillMs: { min: -100, max: 0 },
    },
    { loadMs: { min: 100, max: 300 }, occurrenceAfterKillMs: { min: -25, max: 0 } },
    { endsWithChange: true, loadMs: { min: 100, max: 300 }, occurrenceAfterKillMs: { min: 0, max: 25 } },
];

function planRound(roundIndex) {
    const { loadMs, occurrenceAfterKillMs, ...flags } = ROUND_KINDS[roundIndex % ROUND_KINDS.length];
    const timing = fc.record({ loadMs: fc.integer(loadMs), occurrenceAfterKillMs: fc.integer(occurrenceAfterKillMs) });
    const [sample] = fc.sample(fc.noBias(timing), { seed: SEED + roundIndex, numRuns: 1 });
    return { ...sample, ...flags, occurrenceMs: FIRST_OCCURRENCE_MS + roundIndex * DAY_MS };
}

async function startScenario(cleanupStack) {
    const owner = await createAccount();
    cleanupStack.add(owner.close);
    const home = await startHome({ owner, cleanupStack, startTimeMs: FIRST_OCCURRENCE_MS - HOUR_MS });
    const counters = { runCount: 0, reportCount: 0, sentChangeCount: 0, acknowledgedChangeCount: 0 };
    const countRun = (isOn) => (counters.runCount += Number(isOn));
    const relay = await addLocalDevice(cleanupStack, home.client, createRelayDefinition(countRun));
    // The sensor's name is the number of the last change.
    const sensor = await addLocalDevice(cleanupStack, home.client, createSensorDefinition(0), { name: '0' });
    const rule = createRule({
        schedule: createSchedule('12:00'),
        actions: [createSwitchAction(relay.resourceId, true)],
    });
    await home.writeDocument('rules', rule);
    await waitUntil(() => home.client.getItem('ruleStatuses', rule.id)?.activity);
    return { home, relay, sensor, counters };
}

async function sendChange({ home, sensor, counters }) {
    counters.sentChangeCount += 1;
    const changeNumber = counters.sentChangeCount;
    await home.sendRequest('updateDevice', { deviceId: sensor.deviceId, name: `${changeNumber}` });
    counters.acknowledgedChangeCount = changeNumber;
}

async function sendChangesUntilDisconnected(scenario) {
    try {
        for (;;) {
            await sendChange(scenario);
            await waitForTimeout(CHANGE_INTERVAL_MS);
        }
    } catch (error) {
        if (!['CONNECTION_LOST', 'HUB_UNREACHABLE'].includes(error.code)) {
            throw error;
        }
    }
}

async function killUnderLoad(scenario, { hasChanges, awaitsRun, endsWithChange, loadMs }) {
    const { home, sensor, counters } = scenario;
    const reportTimer = setInterval(() => {
        counters.reportCount += 1;
        sensor.reportValues('main', { 'temperature.celsius': counters.reportCount % 100 });
    }, REPORT_INTERVAL_MS);
    const changes = hasChanges && sendChangesUntilDisconnected(scenario);
    const kill = waitForTimeout(loadMs)
        .then(() => awaitsRun && waitUntil(() => counters.runCount > 0))
        .then(() => endsWithChange && sendChange(scenario))
        .then(home.gateway.kill);
    await Promise.all([changes, kill, home.client.closed]).finally(() => clearInterval(reportTimer));
}

/** Reads a copy, so that the gateway itself has to recover the original's write-ahead log. */
async function inspectDatabase(dataDirectory, { resourceId }) {
    const copyDirectory = `${dataDirectory}-copy`;
    await cp(dataDirectory, copyDirectory, { recursive: true });
    try {
        const database = new Database(getDatabasePath(copyDirectory));
        const isIntact = database.pragma('integrity_check', { simple: true }) === 'ok';
        database.close();
        const store = createSqliteStore(getDatabasePath(copyDirectory));
        const [lastReading] = store.queryReadings({
            resourceId,
            capability: 'temperature',
            attribute: 'celsius',
            limit: 1,
        });
        store.close();
        return { isIntact, lastStoredReadingMs: lastReading.at };
    } finally {
        await rm(copyDirectory, { recursive: true });
    }
}

/** Returns the span, on the hub's clock, of the readings that the phone received and the database does not hold. */
function measureLostReadingsMs({ home, sensor }, lastStoredReadingMs) {
    const lostTimesMs = home.client.events
        .flatMap(({ changes }) => changes)
        .filter(({ collection, id }) => collection === 'resources' && id === sensor.resourceId)
        .map(({ item }) => item.updatedAt)
        .filter((timeMs) => timeMs > lastStoredReadingMs);
    return lostTimesMs.length > 0 ? lostTimesMs.at(-1) - lostTimesMs[0] : 0;
}

/** A gateway with no real-time clock starts with an earlier time, and so passes the occurrence a second time. */
async function restartBeforeOccurrence({ home, relay, sensor }, occurrenceMs) {
    home.gateway.setStartTime(occurrenceMs - 5 * MINUTE_MS);
    await home.startGateway();
    await waitUntil(() => [relay, sensor].every(({ resourceId }) => home.getResource(resourceId).online));
    await home.gateway.advanceClockTo(occurrenceMs + MINUTE_MS);
    // The relay handles its commands in order, so after this one it has counted every run.
    await home.sendCommand(relay.resourceId, 'onOff', false);
}

async function runRound(scenario, round) {
    const { home, sensor, counters } = scenario;
    const loadStartMs = round.occurrenceMs - round.occurrenceAfterKillMs - round.loadMs;
    counters.runCount = 0;
    await home.gateway.advanceClockTo(loadStartMs);
    await killUnderLoad(scenario, round);

    const { isIntact, lastStoredReadingMs } = await inspectDatabase(home.gateway.dataDirectory, sensor);
    const hasRunBeforeKill = counters.runCount > 0;
    const lostReadingsMs = measureLostReadingsMs(scenario, lastStoredReadingMs);

    await restartBeforeOccurrence(scenario, round.occurrenceMs);
    const hasLostChange = Number(home.getResource(sensor.resourceId).name) < counters.acknowledgedChangeCount;
    return { isIntact, lostReadingsMs, hasLostChange, hasRunBeforeKill, hasRepeatedRun: counters.runCount > 1 };
}

/** Sends SIGKILL `killCount` times at seeded random moments, and returns what was lost. It needs the emulators. */
export async function runCrashScenario(cleanupStack, killCount) {
    const scenario = await startScenario(cleanupStack);
    const results = [];
    while (results.length < killCount) {
        results.push(await runRound(scenario, planRound(results.length)));
    }
    const countRounds = (isMatch) => results.filter(isMatch).length;
    return {
        reportCount: scenario.counters.reportCount,
        changeCount: scenario.counters.acknowledgedChangeCount,
        runBeforeKillCount: countRounds((result) => result.hasRunBeforeKill),
        corruptDatabaseCount: countRounds((result) => !result.isIntact),
        lostChangeCount: countRounds((result) => result.hasLostChange),
        repeatedRunCount: countRounds((result) => result.hasRepeatedRun),
        maxLostReadingsMs: Math.max(...results.map((result) => result.lostReadingsMs)),
    };
}
