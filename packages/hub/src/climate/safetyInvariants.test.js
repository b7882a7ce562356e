import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isHeatingMode } from '@ingle/domain/climate/setpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { getMean } from '@ingle/domain/numbers';
import { getValue } from '@ingle/domain/resources';
import { checkRandomScenarios, testProperties } from './testing/randomScenario.js';

const HEATING_ROLES = ['heater', 'auxiliaryHeater'];
const MAIN_ROLES = [...HEATING_ROLES, 'cooler'];
const MAX_STARTS_PER_HOUR = { radiator: 4, forcedAir: 5, electric: 6, underfloor: 3, heatPump: 3 };

const isRunning = (relay) => relay.isOnline && relay.getValue();
const getResource = ({ home }, { id }) => home.context.registry.getResource(id);

function getLimits({ equipmentType }, role) {
    const type = role === 'cooler' ? 'heatPump' : equipmentType;
    return { maxStartCount: MAX_STARTS_PER_HOUR[type], minimumMs: (type === 'heatPump' ? 5 : 3) * MINUTE_MS };
}

/** The hub publishes a new mode or setpoint just after it has switched the outputs for it. */
async function readPublishedState(scenario) {
    await Promise.resolve();
    return { ...getResource(scenario, scenario.thermostat).state.thermostat };
}

function isSensorLost(scenario) {
    const { home, sensor } = scenario;
    return !getResource(scenario, sensor).online || home.clock.getMonotonicMs() - sensor.reportedAt >= 2 * HOUR_MS;
}

testProperties({
    'invariant 1: heater and cooler are never on together': {
        checkState({ relays }) {
            assert.ok(!(isRunning(relays.cooler) && HEATING_ROLES.some((role) => isRunning(relays[role]))));
        },
    },

    'invariant 2: only mode off, a window pause or a fault cuts the minimum on time short': {
        async checkSwitch(scenario, role, { at, value }) {
            const { relays, sensor, contact } = scenario;
            if (value || role === 'fan' || at - relays[role].changes.at(-2).at >= getLimits(scenario, role).minimumMs) {
                return;
            }
            const wasJustOn = (name) => relays[name].getValue() || relays[name].changes.at(-1)?.at === at;
            const isConflict = wasJustOn('cooler') && HEATING_ROLES.some(wasJustOn);
            const isFault = isConflict || isSensorLost(scenario) || sensor.getValue() > 35 || !relays.fan.isOnline;
            if (!isFault && !scenario.isRestarting) {
                const isPaused = contact.getValue() || at - contact.changes.at(-1)?.at <= 30 * SECOND_MS;
                assert.ok(isPaused || (await readPublishedState(scenario)).mode === 'off');
            }
        },
    },

    'invariant 3: without a sensor only the fallback heats': {
        checkState(scenario) {
            const { equipmentType, relays, sensor, thermostat } = scenario;
            const wasFrostPossible = getValue(getResource(scenario, sensor), 'temperature') < 7;
            const hasFallback =
                equipmentType !== 'electric' && (isHeatingMode(thermostat.getState().mode) || wasFrostPossible);
            if (isSensorLost(scenario)) {
                assert.ok(!(hasFallback ? ['cooler'] : MAIN_ROLES).some((role) => isRunning(relays[role])));
            }
        },
    },

    'invariant 4: an output rejects a direct command with the name of its thermostat': {
        async checkState({ home, heater }) {
            const result = await home.owner.executeCommand({ resourceId: heater.id, capability: 'onOff', value: true });
            assert.deepEqual(result, {
                status: 'failed',
                errorCode: 'OUTPUT_IN_USE',
                details: { thermostatName: 'Study' },
            });
        },
    },

    'invariant 5: a running relay has a fresh 30 min timeout': {
        checkState({ home, relays }) {
            for (const { commands } of Object.values(relays).filter(isRunning)) {
                assert.deepEqual(commands.at(-1).options, { timeoutSeconds: 1800 });
                assert.ok(home.clock.getMonotonicMs() - commands.at(-1).at < 30 * MINUTE_MS);
            }
        },
    },

    'invariant 5: a sensor above 35 °C stops heating': {
        checkState(scenario) {
            const { sensor, relays } = scenario;
            if (!isSensorLost(scenario) && sensor.getValue() > 35) {
                assert.ok(!HEATING_ROLES.some((role) => isRunning(relays[role])));
            }
        },
    },

    'invariant 6: the fan runs with any other output, and in fan mode on': {
        checkState(scenario) {
            const { relays, thermostat } = scenario;
            const isFanNeeded =
                getValue(getResource(scenario, thermostat), 'fan') === 'on' ||
                MAIN_ROLES.some((role) => isRunning(relays[role]));
            assert.ok(!isFanNeeded || !relays.fan.isOnline || relays.fan.getValue());
        },
        checkSwitch({ fan, sensor }, role, { value }) {
            const isFrostException = role === 'heater' && !fan.isOnline && sensor.getValue() < 7;
            assert.ok(!value || role === 'fan' || fan.getValue() || isFrostException);
        },
    },

    'invariant 6: auxiliary heat starts only when far below the setpoint or stalled': {
        async checkSwitch(scenario, role, { at, value }) {
            const { sensor, heater } = scenario;
            if (value && role === 'auxiliaryHeater') {
                const isStalled = heater.getValue() && at - heater.changes.at(-1).at >= 30 * MINUTE_MS;
                const { mode, heatSetpointC } = await readPublishedState(scenario);
                assert.ok(mode === 'emergencyHeat' || isStalled || heatSetpointC - sensor.getValue() >= 2);
            }
        },
    },
});

testProperties(
    {
        'invariant 1: a changeover waits 10 min, also when commands and reports are lost': {
            checkSwitch({ relays, sensor }, role, { at, value }) {
                const isFrostException = role !== 'cooler' && !relays.cooler.isOnline && sensor.getValue() < 7;
                if (!value || role === 'fan' || isFrostException) {
                    return;
                }
                for (const opposite of (role === 'cooler' ? HEATING_ROLES : ['cooler']).map((name) => relays[name])) {
                    assert.equal(opposite.getValue(), false);
                    assert.ok(at - (opposite.changes.at(-1)?.at ?? -Infinity) >= 10 * MINUTE_MS);
                }
            },
        },

        'invariant 2: the minimum off time and the start limit always hold': {
            checkSwitch(scenario, role, { at, value }) {
                const { changes } = scenario.relays[role];
                const { maxStartCount, minimumMs } = getLimits(scenario, role);
                if (value && role !== 'fan') {
                    assert.ok(at - (changes.at(-2)?.at ?? -Infinity) >= minimumMs);
                    assert.ok(
                        changes.filter((change) => change.value && at - change.at <= HOUR_MS).length <= maxStartCount,
                    );
                }
            },
        },
    },
    { hasUnreliableRelays: true },
);

test('invariant 3: an alert lasts from 2 h of silence until a fresh reading', () =>
    checkRandomScenarios({
        async checkEnd({ home, sensor, thermostat }) {
            sensor.isSilent = true;
            await home.runFor(2 * HOUR_MS);
            assert.ok(thermostat.listAlertReasons().includes('sensorLost'));

            await sensor.setOnline(true);
            assert.ok(!thermostat.listAlertReasons().includes('sensorLost'));
        },
    }));

test('invariant 3: the fallback duty is at most 30%', () =>
    checkRandomScenarios({
        async checkEnd({ home, sensor, relays }) {
            await sensor.setOnline(false);

            const samples = [];
            while (samples.length < 300) {
                home.clock.runTimersUntil(home.clock.getWallTimeMs() + 61 * SECOND_MS);
                samples.push(Number(HEATING_ROLES.some((role) => isRunning(relays[role]))));
            }
            // The samples can cover a part of one more cycle.
            assert.ok(getMean(samples) <= 0.33);
        },
    }));

test('invariant 4: an output that is switched from outside is corrected', () =>
    checkRandomScenarios({
        async checkEnd({ home, sensor, contact, relays, heater, cooler, thermostat }) {
            sensor.isSilent = false;
            await Promise.all([sensor, ...Object.values(relays)].map((device) => device.setOnline(true)));
            await Promise.all([contact.setValue(false), sensor.setValue(12)]);
            await thermostat.startCommand('mode', 'heat');
            await thermostat.startCommand('heatSetpointC', 30);

            await Promise.all([heater.setValue(false), cooler.setValue(true)]);
            await home.runFor(HOUR_MS + MINUTE_MS);

            assert.deepEqual([heater.getValue(), cooler.getValue()], [true, false]);
        },
    }));

const ENDINGS = {
    'the gateway shuts down': ({ home }) => home.stop(),
    'the thermostat is removed': ({ home, thermostat }) =>
        home.context.devices.removeDevice(thermostat.deviceId, { isForced: true }),
    'its last sensor is removed': ({ home, sensor }) => home.context.devices.removeDevice(sensor.deviceId),
};

for (const [ending, runEnding] of Object.entries(ENDINGS)) {
    test(`invariant 5: outputs turn off and stay off when ${ending}`, () =>
        checkRandomScenarios({
            async checkEnd(scenario) {
                const relays = MAIN_ROLES.map((role) => scenario.relays[role]);

                await runEnding(scenario);
                const changeCount = relays.flatMap(({ changes }) => changes).length;
                await scenario.home.clock.advanceBy(HOUR_MS);

                assert.ok(!relays.some(isRunning));
                assert.equal(relays.flatMap(({ changes }) => changes).length, changeCount);
            },
        }));
}
