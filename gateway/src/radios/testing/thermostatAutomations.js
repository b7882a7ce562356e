import { MINUTE_MS } from '@ingle/domain/durations';
import { createRule } from '@ingle/domain/rules/testing/ruleBuilders';

/** Saves a schedule that asks for 18 °C now and 21 °C within two minutes. Resolves to the time of that change. */
export async function saveSchedule(hub, thermostat) {
    const change = new Date((Math.floor(hub.clock.getWallTimeMs() / MINUTE_MS) + 2) * MINUTE_MS);
    const transitions = [
        { day: 0, time: '00:00', preset: 'sleep' },
        { day: change.getUTCDay(), time: change.toISOString().slice(11, 16), preset: 'home' },
    ];
    const program = { isEnabled: true, isPreheatEnabled: false, transitions };
    await hub.owner.sendRequest('updateThermostatProgram', { resourceIds: [thermostat.id], ...program });
    return change.getTime();
}

/** Saves a rule that asks for 23 °C when the thermostat reports less than 17 °C. */
export function saveColdRoomRule(hub, { id: resourceId }) {
    const conditions = [{ resourceId, capability: 'temperature', op: 'lt', value: 17 }];
    const actions = [{ resourceId, capability: 'thermostat', value: 23 }];
    hub.putReplicaDocument('rules', createRule({ conditions, actions }));
}
