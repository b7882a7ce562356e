import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { createRule, HAS_MOTION } from '@ingle/domain/rules/testing/ruleBuilders';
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

describe('accepted input', () => {
    const at = '2027-01-11T09:00:00Z';

    async function listFiredRuleIds({ ruleFields = [{}], ...fields }) {
        const rules = ruleFields.map((overrides) => createRule({ conditions: [HAS_MOTION], ...overrides }));
        const firings = await runScenario({
            start: at,
            end: at,
            resources: { motion: { occupancy: true } },
            rules,
            ...fields,
        });
        return firings.map(({ ruleId }) => ruleId);
    }

    test('a rule id can be any text, and keeps its order', async () => {
        const ruleFields = [{ id: 'rule/2' }, { id: 'rule 1' }];

        assert.deepEqual(await listFiredRuleIds({ ruleFields }), ['rule 1', 'rule/2']);
    });

    test('a resource id can be any text', async () => {
        const resources = { 'hall.motion': { occupancy: true } };
        const ruleFields = [{ conditions: [{ ...HAS_MOTION, resourceId: 'hall.motion' }] }];

        assert.deepEqual(await listFiredRuleIds({ resources, ruleFields }), ['rule1']);
    });

    test('a rule name can have any length', async () => {
        assert.deepEqual(await listFiredRuleIds({ ruleFields: [{ name: 'x'.repeat(200) }] }), ['rule1']);
    });

    test('an instant can omit its seconds', async () => {
        assert.deepEqual(await listFiredRuleIds({ start: '2027-01-11T10:00+01:00' }), ['rule1']);
    });

    test('an optional field can be null', async () => {
        const ruleFields = [{ conditions: [{ ...HAS_MOTION, attribute: null }], shouldNotifyOwner: null }];

        assert.deepEqual(await listFiredRuleIds({ ruleFields }), ['rule1']);
    });

    test('a report can name a capability that has no initial value', async () => {
        const events = [{ at, type: 'report', resourceId: 'motion', capability: 'occupancy', value: true }];

        assert.deepEqual(await listFiredRuleIds({ resources: { motion: {} }, events }), ['rule1']);
    });
});
