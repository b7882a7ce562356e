import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { BUILT_IN_ADD_ONS } from '@ingle/domain/add-ons/catalogue';
import { MAX_PAYLOAD_BYTES } from '@ingle/domain/add-ons/payload';
import { HOUR_MS, SECOND_MS } from '@ingle/domain/durations';
import { createSimulatedFeature } from '../simulated/simulatedFeature.js';
import { startTestHub } from '../testing/testHub.js';
import { createAddOnsFeature } from './addOnsFeature.js';

const features = [createSimulatedFeature, createAddOnsFeature];

async function previewPayload({ owner, clock }, grantedScopes, history) {
    const preview = owner.sendRequest('previewAddOnPayload', { grantedScopes, history });
    await clock.advanceBy(SECOND_MS);
    return preview;
}

test('a preview calls no Cloud Function', async () => {
    const home = await startTestHub({ features, cloud: { callFunction: assert.fail } });

    await assert.doesNotReject(previewPayload(home, ['energy'], {}));
});

test('gives hourly means by the local hours of the hub', async () => {
    const home = await startTestHub({ features, timeZone: 'Asia/Kolkata' });
    const sensor = await home.addSimulatedDevice('roomSensor');
    await home.clock.advanceBy(HOUR_MS);
    await home.setSimulatedValue(sensor, 'temperature', 22.5);
    await home.clock.advanceBy(2 * HOUR_MS);

    const { hours, resources } = await previewPayload(home, ['climate'], { dayCount: 1, hourly: ['temperatureC'] });

    assert.equal(hours.at(-1), '2027-01-11T16:00:00');
    assert.deepEqual(resources[0].hourly.temperatureC.slice(-4), [null, 20.5, 21.5, 22.5]);
});

describe('the payload of Energy report for 400 motion sensors and 100 sockets', () => {
    let payload;
    before(async () => {
        const home = await startTestHub({ features });
        for (let index = 0; index < 500; index += 1) {
            await home.addSimulatedDevice(index < 400 ? 'motionSensor' : 'socket');
        }
        const { scopes, history } = BUILT_IN_ADD_ONS.find(({ id }) => id === 'energy-report');
        payload = await previewPayload(home, scopes, history);
    });

    test('stays within the size limit, and counts the resources that it leaves out', () => {
        assert.ok(JSON.stringify(payload).length <= MAX_PAYLOAD_BYTES && payload.omittedResourceCount > 0);
        assert.equal(payload.resources.length + payload.omittedResourceCount, 500);
    });

    test('holds every meter', () => {
        assert.equal(payload.resources.filter(({ hourly }) => hourly.consumedKwh).length, 100);
    });
});
