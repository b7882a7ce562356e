import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMdnsBrowser, listServices } from './mdnsBrowser.js';

const name = 'lamp._ingle._tcp.local';
const SRV_RECORD = { type: 'SRV', name, ttl: 120, data: { target: 'lamp.local', port: 7421 } };
const TXT_RECORD = { type: 'TXT', name, ttl: 120, data: ['role=device', 'id=lamp1'].map((text) => Buffer.from(text)) };
const A_RECORD = { type: 'A', name: 'lamp.local', ttl: 120, data: '192.0.2.10' };

test('a loopback gateway has no mDNS browser', () => {
    assert.equal(createMdnsBrowser({ host: '127.0.0.1' }), null);
});

test('resolves a service from the answers and additional records of one response', () => {
    const services = listServices({ answers: [SRV_RECORD], additionals: [TXT_RECORD, A_RECORD] });

    assert.deepEqual(services, [{ id: 'lamp1', address: { host: '192.0.2.10', port: 7421 } }]);
});

for (const [title, answers] of [
    ['has no address', [SRV_RECORD, TXT_RECORD]],
    ['has no TXT record', [SRV_RECORD, A_RECORD]],
    ['is being withdrawn', [{ ...SRV_RECORD, ttl: 0 }, TXT_RECORD, A_RECORD]],
]) {
    test(`ignores a service that ${title}`, () => assert.deepEqual(listServices({ answers, additionals: [] }), []));
}
