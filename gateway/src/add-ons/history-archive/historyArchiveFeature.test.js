import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { getAlias } from '@ingle/domain/add-ons/idMapping';
import { MINUTE_MS } from '@ingle/domain/durations';
import { putInstallation } from '@ingle/hub/add-ons/testing/testInstallation';
import { createTestClock } from '@ingle/hub/testing/testClock';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { startAddOnHub } from '../testing/addOnHub.js';

const date = '2027-01-11';

/** Starts a hub in Berlin at one minute before midnight, with one sensor and the archive installed. */
async function startHome(context, name = 'Sensor') {
    const clock = createTestClock(Date.parse(`${date}T23:59:00+01:00`));
    const home = await startAddOnHub(context, { clock, timeZone: 'Europe/Berlin' });
    const sensor = await home.addSimulatedDevice('roomSensor', { name });
    await home.setSimulatedValue(sensor, 'temperature', -3.5);
    const installation = putInstallation(home, {
        id: 'history-archive',
        runtime: 'gateway',
        grantedScopes: ['climate'],
    });
    const listFiles = () => home.owner.sendRequest('listArchiveFiles');
    await listFiles();
    return Object.assign(home, {
        sensor,
        listFiles,
        alias: getAlias(installation.idKey, sensor.id),
        filePath: home.getAddOnPath(installation.id, installation.installationId, `${date}.csv`),
        async passMidnight() {
            await clock.advanceBy(2 * MINUTE_MS);
            await waitUntil(() => existsSync(home.filePath));
        },
    });
}

test('has no file before the first midnight', async (context) => {
    const home = await startHome(context);

    assert.deepEqual(await home.listFiles(), { files: [], errorCode: null });
});

test('writes the granted changes of a day at local midnight, de-identified', async (context) => {
    const home = await startHome(context);

    await home.passMidnight();

    const prefix = `${home.alias},${date} 23:59:00,sensor`;
    assert.deepEqual((await readFile(home.filePath, 'utf8')).trim().split('\n'), [
        'device_id,time,category,capability,attribute,value,cause',
        `${prefix},temperature,celsius,20.5,device`,
        `${prefix},temperature,celsius,-3.5,device`,
        `${prefix},humidity,percent,45,device`,
    ]);
});

test('keeps a file after its readings have expired', async (context) => {
    const home = await startHome(context);
    await home.passMidnight();

    home.store.deleteExpiredRows({ readingsBeforeMs: Infinity });
    await home.restart();

    assert.deepEqual(
        (await home.listFiles()).files.map((file) => file.date),
        [date],
    );
});

test('keeps a name that looks like a formula as text in a shared copy', async (context) => {
    const home = await startHome(context, '=SUM(1,"2")');
    await home.passMidnight();

    const { text } = await home.owner.sendRequest('readArchiveFile', { date, includesNames: true });

    assert.ok(text.split('\n')[1].startsWith(`"'=SUM(1,""2"")",,${home.alias},`), text);
});

test('serves a large file in pages that add up to the whole', async (context) => {
    const home = await startHome(context);
    for (let index = 0; index < 2000; index += 1) {
        home.context.registry.applyReports([
            { resourceId: home.sensor.id, capability: 'humidity', value: index % 100 },
        ]);
    }
    await home.passMidnight();

    const firstPage = await home.owner.sendRequest('readArchiveFile', { date });
    const lastPage = await home.owner.sendRequest('readArchiveFile', { date, offset: firstPage.nextOffset });

    assert.equal(lastPage.nextOffset, null);
    assert.equal(firstPage.text + lastPage.text, await readFile(home.filePath, 'utf8'));
});

test('reports a failed write, and writes the day once it can', async (context) => {
    const home = await startHome(context);
    const temporaryPath = path.join(path.dirname(home.filePath), 'partial.tmp');
    await mkdir(temporaryPath);
    await home.clock.advanceBy(2 * MINUTE_MS);
    assert.equal((await home.listFiles()).errorCode, 'ARCHIVE_WRITE_FAILED');

    await rm(temporaryPath, { recursive: true });

    const { files, errorCode } = await home.listFiles();
    assert.deepEqual([files.length, errorCode], [1, null]);
});

test('reports a directory that it cannot create as a failed write', async (context) => {
    const home = await startHome(context);
    await rm(home.getAddOnPath('history-archive'), { recursive: true });
    await writeFile(home.getAddOnPath('history-archive'), 'a file where the directory belongs');

    await home.clock.advanceBy(2 * MINUTE_MS);

    assert.deepEqual(await home.listFiles(), { files: [], errorCode: 'ARCHIVE_WRITE_FAILED' });
});

test('lists its files without reading the history again', async (context) => {
    const home = await startHome(context);
    const getReadings = context.mock.method(home.context.history, 'getReadings');

    await home.listFiles();

    assert.equal(getReadings.mock.callCount(), 0);
});
