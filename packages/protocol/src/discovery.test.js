import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTxtRecord, parseTxtRecord } from './discovery.js';

test('parses the TXT record that it creates', () => {
    const service = { role: 'gateway', id: 'hub-1', isPaired: true };

    assert.deepEqual(parseTxtRecord(createTxtRecord(service)), service);
});

test('returns null for a missing or foreign TXT record', () => {
    for (const txtRecord of [undefined, {}, { role: 'printer', id: '1' }, { role: 'gateway' }]) {
        assert.equal(parseTxtRecord(txtRecord), null);
    }
});
