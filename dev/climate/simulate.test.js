import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { execaNode } from 'execa';
import { getEnergyAllowancePercent, readReferenceHouse, REFERENCE_DIRECTORY } from './house.js';
import { simulateGenericThermostat } from './peers.js';
import { runHouse } from './runHouse.js';

function runSimulator(...paths) {
    return execaNode(join(import.meta.dirname, 'simulate.js'), paths, {
        env: { INIT_CWD: REFERENCE_DIRECTORY },
        nodeOptions: [],
        reject: false,
    });
}

function replaySwitchEvents(house, switchEvents) {
    const statesByTime = new Map(switchEvents.map(({ elapsedSeconds, on }) => [elapsedSeconds, on]));
    let isOn = false;
    return runHouse(house, (elapsedSeconds) => (isOn = statesByTime.get(elapsedSeconds) ?? isOn));
}

for (const [name, ...checkValues] of [
    ['radiator-constant', '0.622', '158.8'],
    ['underfloor-program', '1.177', '164.7'],
]) {
    test(`the baseline gives the check values of ${name}`, async () => {
        const { rmsErrorC, energyKwh } = simulateGenericThermostat(await readReferenceHouse(name));

        assert.deepEqual([rmsErrorC.toFixed(3), energyKwh.toFixed(1)], checkValues);
    });
}

test("prints one line per file, whose switch events give at most a third of the baseline's error", async () => {
    const names = ['underfloor-program', 'forced-air-constant'];

    const { stdout } = await runSimulator(...names.map((name) => `${name}.json`));

    const results = stdout.split('\n').map((line) => JSON.parse(line));
    assert.deepEqual(
        results.map(({ name }) => name),
        names,
    );
    for (const { name, switchEvents } of results) {
        const house = await readReferenceHouse(name);
        const replay = replaySwitchEvents(house, switchEvents);
        const baseline = simulateGenericThermostat(house);
        assert.ok(replay.rmsErrorC <= baseline.rmsErrorC / 3);
        assert.ok(replay.energyKwh <= baseline.energyKwh * (1 + getEnergyAllowancePercent(house) / 100));
    }
});

test('names a file that is not a house, and prints no result', async () => {
    const { exitCode, stdout, stderr } = await runSimulator('radiator-constant.json', '../../package.json');

    assert.deepEqual([exitCode, stdout], [1, '']);
    assert.match(stderr, /package\.json: setpointProfile/);
});
