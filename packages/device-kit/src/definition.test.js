import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefinition, createRelayDefinition } from '../../../dev/kit/localDevices.js';
import { parseDefinition } from './definition.js';

const getConstraints = (definition) => parseDefinition(definition).description.resources[0].constraints;

test('declares the timeout for a relay with a handler', () => {
    assert.deepEqual(getConstraints(createRelayDefinition()), { onOff: { on: { supportsTimeout: true } } });
});

test('declares an attribute with no handler as read-only', () => {
    const definition = createDefinition('light', { 'level.percent': { min: 10 } });

    assert.deepEqual(getConstraints(definition), { level: { percent: { min: 10, isWritable: false } } });
});

for (const [title, definition, message] of [
    ['a missing model', { ...createRelayDefinition(), model: undefined }, /^model/],
    ['an unknown category', createDefinition('toaster', { 'onOff.on': {} }), /category/],
    ['a path with no attribute', createDefinition('light', { level: {} }), /level.*"capability\.attribute"/],
    ['an unknown attribute', createDefinition('light', { 'level.brightness': {} }), /brightness/],
    ['a misspelled handler', createDefinition('light', { 'onOff.on': { onCommand() {} } }), /onCommand/],
    ['a range outside the table', createDefinition('light', { 'level.percent': { max: 255 } }), /main\.level\.percent/],
]) {
    test(`names ${title}`, () =>
        assert.throws(() => parseDefinition(definition), { code: 'INVALID_DEFINITION', message }));
}
