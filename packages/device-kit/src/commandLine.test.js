import assert from 'node:assert/strict';
import { homedir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parseCommandLine } from './commandLine.js';

test('derives the default data directory from the model', () => {
    const { dataDirectory } = parseCommandLine([], 'Garage door 2/B');

    assert.equal(dataDirectory, path.join(homedir(), '.ingle-devices', 'garage-door-2-b'));
});

for (const commandArguments of [['--port', '70000'], ['--port', 'auto'], ['--unknown']]) {
    test(`answers "${commandArguments.join(' ')}" with the option's name and the usage`, () => {
        const message = new RegExp(`${commandArguments[0]}.*Options:`, 's');

        assert.throws(() => parseCommandLine(commandArguments, 'Dimmer'), { code: 'INVALID_ARGUMENT', message });
    });
}
