import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EQUIPMENT_TYPES } from '@ingle/domain/climate/equipment';
import { SETPOINT_ATTRIBUTES } from '@ingle/domain/climate/setpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import fc from 'fast-check';
import { COMMAND_TIMEOUT_MS } from '../../devices/pendingCommands.js';
import { startVirtualThermostat } from './climateHome.js';

const SEED = 20270111;
const FULL_SIZE = { runCount: 40, maxStepCount: 50 };
// The last few steps decide the final state, so a property of that state needs no more.
const FINAL_STATE_SIZE = { runCount: 15, maxStepCount: 12 };
const WAITS_SECONDS = [0, 5, 70, 70, 200, 200, 400, 700, 2000];
const ROLES = ['heater', 'auxiliaryHeater', 'cooler', 'fan'];
const MODES = ['off', 'heat', 'cool', 'heatCool', 'fanOnly', 'emergencyHeat'];

/** What can happen to a thermostat, with the arbitrary of its argument, its frequency and the waits after it. */
const STEPS = {
    reportTemperature: {
        weight: 6,
        argument: fc.constantFrom(3, 6, 12, 18.5, 20, 20.7, 21, 21.5, 23, 25, 30, 36),
        run: ({ sensor }, roomC) => !sensor.isSilent && sensor.setValue(roomC),
    },
    setMode: {
        weight: 3,
        argument: fc.constantFrom(...MODES),
        run: ({ thermostat }, mode) => thermostat.startCommand('mode', mode),
    },
    setFanMode: {
        argument: fc.constantFrom('auto', 'on'),
        run: ({ thermostat }, fanMode) => thermostat.startCommand('fanMode', fanMode),
    },
    setSetpoint: {
        weight: 2,
        argument: fc.tuple(fc.constantFrom(...SETPOINT_ATTRIBUTES), fc.integer({ min: 10, max: 35 })),
        run: ({ thermostat }, [attribute, valueC]) => thermostat.startCommand(attribute, valueC),
    },
    setWindowOpen: {
        argument: fc.constantFrom(false, false, true),
        run: ({ contact }, isOpen) => contact.setValue(isOpen),
    },
    setSensorOnline: { argument: fc.boolean(), run: ({ sensor }, isOnline) => sensor.setOnline(isOnline) },
    setSensorSilent: {
        argument: fc.boolean(),
        waitsSeconds: [70, 7500],
        run: ({ sensor }, isSilent) => Object.assign(sensor, { isSilent }),
    },
    takeOnlyOffline: {
        argument: fc.constantFrom(...ROLES, ...ROLES.map(() => null)),
        run: ({ relays }, offlineRole) =>
            Promise.all(ROLES.map((role) => relays[role].setOnline(role !== offlineRole))),
    },
    flipRelay: {
        argument: fc.constantFrom(...ROLES),
        run: ({ relays }, role) => relays[role].isOnline && relays[role].setValue(!relays[role].getValue()),
    },
    stepClock: {
        argument: fc.constantFrom(-3 * HOUR_MS, 10 * MINUTE_MS, 3 * HOUR_MS),
        run: ({ home }, stepMs) => home.clock.stepWallTime(stepMs),
    },
    restartHub: {
        argument: fc.constantFrom('stop', 'crash'),
        async run(scenario, ending) {
            scenario.isRestarting = true;
            await Promise.all([scenario.home[ending](), scenario.home.clock.advanceBy(COMMAND_TIMEOUT_MS)]);
            await scenario.home.start();
            scenario.isRestarting = false;
        },
    },
};

const UNRELIABLE_RELAY_STEPS = {
    setResponse: {
        weight: 5,
        argument: fc.tuple(fc.constantFrom(...ROLES), fc.constantFrom('confirm', 'loseReport', 'ignore', 'refuse')),
        run: ({ relays }, [role, response]) => Object.assign(relays[role], { response }),
    },
};

const createStepArbitrary = (steps) =>
    fc.oneof(
        ...Object.entries(steps).map(([name, { argument, weight = 1, waitsSeconds = WAITS_SECONDS }]) => ({
            weight,
            arbitrary: fc.record({
                name: fc.constant(name),
                argument,
                waitSeconds: fc.constantFrom(...waitsSeconds),
            }),
        })),
    );

/**
 * Runs seeded sequences of reports, commands, outages, clock steps and restarts against a virtual thermostat with
 * every output. `checkSwitch(scenario, role, change)` runs just before the hub switches a relay, `checkState` after
 * each step and each wait, and `checkEnd` once.
 */
export function checkRandomScenarios({ checkSwitch, checkState, checkEnd, hasUnreliableRelays }) {
    const stepsByName = { ...STEPS, ...(hasUnreliableRelays && UNRELIABLE_RELAY_STEPS) };

    async function runScenario(equipmentType, steps) {
        const options = { equipmentType, mode: 'heatCool', roomC: 22, extraRoles: ROLES.slice(1) };
        const scenario = await startVirtualThermostat({ ...options, relayConstraints: { supportsTimeout: true } });
        const { home, relays, thermostat } = scenario;
        Object.assign(scenario, { equipmentType, contact: await home.addContact() });
        await thermostat.updateSettings({ windowContactIds: [scenario.contact.id] });

        // The hub would swallow an assertion that fails inside a driver.
        const errors = [];
        for (const role of ROLES) {
            relays[role].onChange = async (change) => {
                try {
                    await (change.isCommanded && checkSwitch?.(scenario, role, change));
                } catch (error) {
                    errors.push(error);
                }
            };
        }
        for (const { name, argument, waitSeconds } of steps) {
            await stepsByName[name].run(scenario, argument);
            await checkState?.(scenario);
            await home.runFor(waitSeconds * SECOND_MS);
            await checkState?.(scenario);
        }
        assert.ifError(errors[0]);
        await checkEnd?.(scenario);
    }

    const { runCount, maxStepCount } = checkEnd ? FINAL_STATE_SIZE : FULL_SIZE;
    const steps = fc.array(createStepArbitrary(stepsByName), { maxLength: maxStepCount, size: 'max' });
    return fc.assert(fc.asyncProperty(fc.constantFrom(...EQUIPMENT_TYPES), steps, runScenario), {
        seed: SEED,
        numRuns: runCount,
    });
}

/**
 * Defines one test for each `{ checkSwitch, checkState }`. The checks must not change the scenario, because they share
 * one run. If that fails, each runs alone, so that only the violated property fails, with its own counterexample.
 */
export function testProperties(checksByTitle, options) {
    const combineChecks =
        (name) =>
        (...args) =>
            Promise.all(Object.values(checksByTitle).map(async (checks) => checks[name]?.(...args)));
    const allChecks = { checkSwitch: combineChecks('checkSwitch'), checkState: combineChecks('checkState') };
    let sharedRun;
    for (const [title, checks] of Object.entries(checksByTitle)) {
        test(title, () => {
            sharedRun ??= checkRandomScenarios({ ...allChecks, ...options });
            return sharedRun.catch(() => checkRandomScenarios({ ...checks, ...options }));
        });
    }
}
