import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readReferenceHouse } from './house.js';
import { simulateGenericThermostat } from './peers.js';
import { simulateHub } from './simulateHub.js';

test("a radiator that is oversized for its room stays within a third of the baseline's error", async () => {
    const changes = { heaterPowerW: 5000, airJPerK: 280_000, emitterLagMinutes: 12 };
    const house = { ...(await readReferenceHouse('radiator-constant')), ...changes };

    const { rmsErrorC } = await simulateHub(house);

    assert.ok(rmsErrorC <= simulateGenericThermostat(house).rmsErrorC / 3);
});
