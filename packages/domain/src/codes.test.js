import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCode, generateCode, inviteCodeSchema, PAIRING_CODE_LENGTH, pairingCodeSchema } from './codes.js';

test('accepts a code in lower case with spaces and dashes', () => {
    assert.equal(inviteCodeSchema.parse(' 7k4m-9qxd – 2htw\n'), '7K4M9QXD2HTW');
});

test('reads the letters O, I and L as digits', () => {
    assert.equal(inviteCodeSchema.parse('oOiI lL23 4567'), '001111234567');
});

test('names the expected length of a code that is too short', () => {
    assert.equal(pairingCodeSchema.safeParse('7K4M').error.issues[0].message, 'The code has 16 letters and digits.');
});

test('reads back every generated code from its displayed form', () => {
    const bytesArbitrary = fc.uint8Array({ minLength: PAIRING_CODE_LENGTH, maxLength: PAIRING_CODE_LENGTH });
    const property = fc.property(bytesArbitrary, (bytes) => {
        const code = generateCode(PAIRING_CODE_LENGTH, () => bytes);

        assert.equal(pairingCodeSchema.parse(formatCode(code)), code);
    });

    fc.assert(property, { seed: 1 });
});
