import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redactKeys } from './zigbeeLogging.js';

const KEY = Buffer.from('9f3a07c1e25b48d6a0b1c2d3e4f50617', 'hex');

test('redacts a key in hexadecimal and as a list of bytes', () => {
    assert.equal(
        redactKeys(`configured=${KEY.toString('hex')}, got ${[...KEY]}.`),
        'configured=[Redacted], got [Redacted].',
    );
});

test('keeps a device address', () => {
    assert.equal(redactKeys('Interview of 0x000d6f0000000001 failed'), 'Interview of 0x000d6f0000000001 failed');
});
