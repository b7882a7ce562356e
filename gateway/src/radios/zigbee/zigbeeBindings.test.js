import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAPABILITY_NAMES } from '@ingle/domain/capabilities';
import { resourceDescriptorsSchema } from '@ingle/domain/resources';
import { presets } from 'zigbee-herdsman-converters/lib/exposes';
import { describeResources } from '../bindings.js';
import { mapAllDefinitions } from '../testing/zigbeeDefinitions.js';
import { convertActionToEvent } from './actionBindings.js';
import { createZigbeeBindings } from './zigbeeBindings.js';

function bindExposes(...exposes) {
    return createZigbeeBindings({ exposes, description: '', toZigbee: [] });
}

function createClimate(modes) {
    return presets.climate().withSystemMode(modes).withSetpoint('current_heating_setpoint', 5, 35, 0.5);
}

test('maps the converters’ definitions to valid resources that cover every capability', () => {
    const mappings = mapAllDefinitions().filter(({ resources }) => resources.length > 0);

    const invalidMappings = mappings.filter(({ resources }) => !resourceDescriptorsSchema.safeParse(resources).success);

    assert.deepEqual(
        invalidMappings.map(({ definition }) => definition.model),
        [],
    );
    assert.deepEqual(new Set(mappings.flatMap(({ capabilities }) => capabilities)), new Set(CAPABILITY_NAMES));
});

test('maps auto to the device’s program with one setpoint, and to changeover with two', () => {
    const [valveMode] = bindExposes(createClimate(['heat', 'auto']));
    const [thermostatMode] = bindExposes(
        createClimate(['heat', 'cool', 'auto']).withSetpoint('occupied_cooling_setpoint', 16, 32, 1),
    );

    assert.deepEqual(valveMode.attributes.mode.values, ['heat', 'deviceProgram']);
    assert.deepEqual(thermostatMode.attributes.mode.values, ['heat', 'cool', 'heatCool']);
});

test('reports the only setpoint of a device that can cool as the one of its mode', () => {
    const [, setpoint] = bindExposes(createClimate(['off', 'heat', 'cool']));

    assert.equal(setpoint.attributes.coolSetpointC.isShared, true);
    assert.deepEqual(setpoint.decodeValue(24, { system_mode: 'cool' }), { coolSetpointC: 24 });
    assert.deepEqual(setpoint.decodeValue(21, { system_mode: 'heat' }), { heatSetpointC: 21 });
});

test('maps neither a child lock nor a setting that is shaped like a switch', () => {
    assert.deepEqual(bindExposes(presets.child_lock(), presets.window_detection()), []);
});

test('gives a white-spectrum light a colour temperature and no colour', () => {
    const [{ constraints }] = describeResources(bindExposes(presets.light_brightness_colortemp([250, 454])));

    assert.deepEqual(constraints.colour, { temperatureK: { min: 2200, max: 4000, step: 100 } });
});

test('reads back every whole percent of brightness unchanged', () => {
    const [, level] = bindExposes(presets.light_brightness());

    for (let percent = 0; percent <= 100; percent += 1) {
        assert.deepEqual(level.decodeValue(level.encodeValue(percent)), { percent });
    }
});

test('splits an action into its button and gesture', () => {
    const actions = ['single', 'double_left', '2_hold', 'button_3_release', 'on_press_release', 'brightness_move_up'];

    assert.deepEqual(actions.map(convertActionToEvent), [
        '1:press',
        'left:double',
        '2:hold',
        '3:release',
        'on_press:release',
        'brightness_move_up:press',
    ]);
});
