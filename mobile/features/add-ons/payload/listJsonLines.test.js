import { listJsonLines } from './listJsonLines';

test('gives lines that parse back to the same payload', () => {
    const resource = { id: 'id_01', zoneId: null, state: { meter: {} }, hourly: { powerW: Array(60).fill(4.5) } };
    const payload = { version: 1, scopes: ['energy'], resources: [resource, resource], hours: [] };

    const lines = listJsonLines(payload).map(({ key, text }) => (key ? `"${key}": ${text}` : text));

    expect(JSON.parse(lines.join('\n'))).toEqual(payload);
});
