import { listPhones } from './listPhones';

test('lists a phone in two networks once, with its first registration time', () => {
    const clientKeys = [
        { publicKey: 'key1', phoneName: 'Pixel', createdAt: 100 },
        { publicKey: 'key1', phoneName: 'Pixel', createdAt: 200 },
    ];

    expect(listPhones(clientKeys, 'key2')).toEqual([
        { publicKey: 'key1', phoneName: 'Pixel', addedAt: 100, isCurrent: false },
    ]);
});

test('sorts the current phone first and the others newest first', () => {
    const clientKeys = [
        { publicKey: 'older', createdAt: 200 },
        { publicKey: 'current', createdAt: 100 },
        { publicKey: 'newer', createdAt: 300 },
    ];

    expect(listPhones(clientKeys, 'current').map(({ publicKey }) => publicKey)).toEqual(['current', 'newer', 'older']);
});
