import { EVERY_DAY } from '../schedule.js';

export const IS_COLD = { resourceId: 'room', capability: 'temperature', op: 'lt', value: 18 };
export const HAS_MOTION = { resourceId: 'motion', capability: 'occupancy', op: 'eq', value: true };
export const IS_EMPTY_FOR_10_MIN = { resourceId: 'motion', capability: 'occupancy', op: 'absentFor', value: 10 };
export const IS_PRESSED = { resourceId: 'remote', capability: 'button', op: 'eq', value: '1:press' };

export function createSwitchAction(resourceId, value) {
    return { resourceId, capability: 'onOff', attribute: 'on', value };
}

export function createSwitchCondition(resourceId, value) {
    return { ...createSwitchAction(resourceId, value), op: 'eq' };
}

export function createSchedule(time, fields) {
    return { time, days: EVERY_DAY, startDate: '2027-01-01', ...fields };
}

/** Returns a rule with only the fields of the specification, which turns on the heater. */
export function createRule(fields) {
    return {
        id: 'rule1',
        name: 'Rule',
        conditions: [],
        conditionJoin: 'all',
        schedule: null,
        delayMin: 0,
        hysteresisMin: 0,
        actions: [createSwitchAction('heater', true)],
        enabled: true,
        ...fields,
    };
}
