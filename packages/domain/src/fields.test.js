import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailSchema, idSchema, nameSchema, zoneNameSchema } from './fields.js';

test('collapses the whitespace of a pasted name', () => {
    assert.equal(nameSchema.parse('  Living\u00a0 room\n'), 'Living room');
});

test('rejects a name of only spaces', () => {
    assert.equal(nameSchema.safeParse('   ').error.issues[0].message, 'Enter a name.');
});

for (const [schemaName, schema, maxLength] of [
    ['name', nameSchema, 40],
    ['zone name', zoneNameSchema, 30],
]) {
    test(`limits a ${schemaName} to ${maxLength} characters`, () => {
        const outcomes = [maxLength, maxLength + 1].map((length) => schema.safeParse('a'.repeat(length)).success);

        assert.deepEqual(outcomes, [true, false]);
    });
}

test('accepts an e-mail address with capitals and a trailing space', () => {
    assert.equal(emailSchema.parse('Ada@Example.com '), 'ada@example.com');
});

for (const id of ['a/b', '..', '', '__proto__']) {
    test(`rejects the id "${id}"`, () => {
        assert.equal(idSchema.safeParse(id).success, false);
    });
}
