import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { runScenario } from './runScenario.js';

const SCENARIO_DIRECTORY = join(import.meta.dirname, 'scenarios');

async function runCommand(fileNames, env) {
    const options = { env: { INIT_CWD: SCENARIO_DIRECTORY, ...env }, lines: true, reject: false };
    const { stdout, exitCode } = await execa(
        process.execPath,
        [join(import.meta.dirname, 'simulate.js'), ...fileNames],
        options,
    );
    return { results: stdout.map((line) => JSON.parse(line)), exitCode };
}

for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const scenario = JSON.parse(await readFile(join(SCENARIO_DIRECTORY, fileName), 'utf8'));

    test(`scenario: ${scenario.name}`, async () => {
        const expectedFirings = scenario.expectedFirings.map(({ ruleId, at }) => ({
            ruleId,
            at: new Date(at).toISOString(),
        }));

        assert.deepEqual(await runScenario(scenario), expectedFirings);
    });
}

test('prints one line per file, whatever the time zone of the process', async () => {
    const fileNames = ['dst-overlap-fires-once-across-a-restart.json', 'absent-for-fires-once.json'];

    const { results } = await runCommand(fileNames, { TZ: 'Pacific/Chatham' });

    assert.deepEqual(results, [
        { firings: [{ ruleId: 'rule1', at: '2027-10-31T00:30:00.000Z' }] },
        { firings: [{ ruleId: 'rule1', at: '2027-01-11T09:10:00.000Z' }] },
    ]);
});

test('reports an unreadable file on its own line and runs the others', async () => {
    const { results, exitCode } = await runCommand(['missing.json', 'absent-for-fires-once.json']);

    assert.match(results[0].error, /^missing\.json: ENOENT/);
    assert.equal(results[1].firings.length, 1);
    assert.equal(exitCode, 1);
});

test('rejects an event for a resource that the scenario does not declare', async () => {
    const at = '2027-01-11T09:00:00Z';
    const scenario = { start: at, end: at, resources: {}, events: [{ at, type: 'offline', resourceId: 'fan' }] };

    await assert.rejects(runScenario(scenario), { message: 'events.0: resourceId=fan is not in resources' });
});
