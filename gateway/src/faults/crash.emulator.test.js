import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCleanupStack } from '../../../dev/cleanupStack.js';
import { MAX_LOST_READINGS_MS, runCrashScenario } from '../../../dev/gateway/crashScenario.js';

const KILL_COUNT = 10;

test(`after ${KILL_COUNT} SIGKILLs at random moments under load`, async (t) => {
    const cleanupStack = createCleanupStack();
    t.after(cleanupStack.runAll);

    const result = await runCrashScenario(cleanupStack, KILL_COUNT);

    t.diagnostic(JSON.stringify(result));
    await t.test('the database is intact', () => assert.equal(result.corruptDatabaseCount, 0));
    await t.test('no acknowledged change is lost', () => assert.equal(result.lostChangeCount, 0));
    await t.test('no scheduled run repeats', () => assert.equal(result.repeatedRunCount, 0));
    await t.test('at most 2 s of readings are lost', () => assert.ok(result.maxLostReadingsMs <= MAX_LOST_READINGS_MS));
});
