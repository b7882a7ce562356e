// On Node 20, each evaluation of `{ ...object, newField }` creates a hidden class, which slows all code that reads the
// result. The objects that every report or command touches must share theirs.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { compileFunction } from 'node:vm';
import { runActions } from './scenes/runActions.js';
import { startTestHub } from './testing/testHub.js';

// V8 starts to create the hidden classes only once a function has run several times.
const DEVICE_COUNT = 50;

setFlagsFromString('--allow-natives-syntax');
const haveSameHiddenClass = compileFunction('return %HaveSameMap(first, second)', ['first', 'second']);

async function startWithDimmers() {
    const { context, addSimulatedDevice } = await startTestHub();
    for (let index = 0; index < DEVICE_COUNT; index += 1) {
        await addSimulatedDevice('dimmer');
    }
    return { commands: context.commands, resources: context.registry.listResources() };
}

test('resources share a hidden class', async () => {
    const { resources } = await startWithDimmers();

    assert.ok(haveSameHiddenClass(...resources.slice(-2)));
});

test('action results share a hidden class', async () => {
    const { commands, resources } = await startWithDimmers();
    const actions = resources.map(({ id }) => ({ resourceId: id, capability: 'level', value: 40 }));

    const results = await runActions(commands, actions, { type: 'scene' });

    assert.ok(haveSameHiddenClass(...results.slice(-2)));
});
