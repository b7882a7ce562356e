import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRadioConfig } from './radioConfig.js';

test('treats a blank port as no adapter, and accepts spaces and capitals', () => {
    const config = readRadioConfig({
        INGLE_ZIGBEE_PORT: ' /dev/ttyUSB0 ',
        INGLE_ZIGBEE_ADAPTER: 'Ember',
        INGLE_ZWAVE_PORT: '',
    });

    assert.deepEqual(config, {
        zigbee: { port: '/dev/ttyUSB0', adapterType: 'ember', channel: 15 },
        zwave: { port: undefined },
    });
});

for (const [environment, message] of [
    [{ INGLE_ZWAVE_PORT: 'ttyUSB0' }, 'INGLE_ZWAVE_PORT: must be a serial path or tcp://host:port'],
    [{ INGLE_ZIGBEE_PORT: 'tcp://coordinator.example:6638' }, 'INGLE_ZIGBEE_ADAPTER: is required with a tcp:// port'],
    [{ INGLE_ZIGBEE_CHANNEL: '27' }, 'INGLE_ZIGBEE_CHANNEL: must be an integer in 11..26'],
]) {
    test(`rejects a configuration with "${message}"`, () => {
        assert.throws(() => readRadioConfig(environment), { code: 'INVALID_CONFIGURATION', message });
    });
}
