import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from './logger.js';
import { createIdentity } from './storage/identityFile.js';

test('redacts the secrets of a logged identity', () => {
    const lines = [];

    createLogger('info', { write: (line) => lines.push(line) }).info({ identity: createIdentity() });

    const { keyPair, secret, pairingCode } = JSON.parse(lines[0]).identity;
    assert.deepEqual([keyPair, secret, pairingCode], ['[Redacted]', '[Redacted]', '[Redacted]']);
});
