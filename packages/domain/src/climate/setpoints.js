import * as z from 'zod';
import { clampNumber } from '../numbers.js';

const MIN_SETPOINT_GAP_C = 2;
/** Absorbs binary floating-point residue when temperatures are compared. */
export const TOLERANCE_C = 1e-6;

export const SETPOINT_ATTRIBUTES = ['heatSetpointC', 'coolSetpointC'];
export const PRESET_NAMES = ['home', 'sleep', 'away'];

export const DEFAULT_PRESETS = {
    home: { heatSetpointC: 21, coolSetpointC: 24 },
    sleep: { heatSetpointC: 18, coolSetpointC: 25 },
    away: { heatSetpointC: 16, coolSetpointC: 28 },
};

/** `sign * (setpoint - room)` is positive while the direction has work to do. */
export const DIRECTIONS = {
    heating: { sign: 1, attribute: 'heatSetpointC', modes: ['heat', 'heatCool', 'emergencyHeat', 'deviceProgram'] },
    cooling: { sign: -1, attribute: 'coolSetpointC', modes: ['cool', 'heatCool', 'dry'] },
};

const DIRECTION_NAMES = Object.keys(DIRECTIONS);
const setpointSchema = z.number().min(0).max(100);

export const presetNameSchema = z.enum(PRESET_NAMES);

export const setpointsSchema = z
    .object({ heatSetpointC: setpointSchema, coolSetpointC: setpointSchema })
    .refine(
        ({ heatSetpointC, coolSetpointC }) => coolSetpointC - heatSetpointC >= MIN_SETPOINT_GAP_C - TOLERANCE_C,
        `coolSetpointC must be at least ${MIN_SETPOINT_GAP_C} above heatSetpointC`,
    );

/** Returns which of 'heating' and 'cooling' a mode allows. */
export function listDirections(mode) {
    return DIRECTION_NAMES.filter((direction) => DIRECTIONS[direction].modes.includes(mode));
}

export function isHeatingMode(mode) {
    return DIRECTIONS.heating.modes.includes(mode);
}

/** Sets one setpoint and pushes the other as far as the minimum gap requires. An unknown (null) one stays unknown. */
export function moveSetpoint({ heatSetpointC, coolSetpointC }, attribute, valueC) {
    if (attribute === 'heatSetpointC') {
        const pushedC = coolSetpointC === null ? null : Math.max(coolSetpointC, valueC + MIN_SETPOINT_GAP_C);
        return { heatSetpointC: valueC, coolSetpointC: pushedC };
    }
    const pushedC = heatSetpointC === null ? null : Math.min(heatSetpointC, valueC - MIN_SETPOINT_GAP_C);
    return { heatSetpointC: pushedC, coolSetpointC: valueC };
}

/** Returns `values` with each setpoint inside its range, or null where the thermostat has no such setpoint. */
export function clampSetpoints(values, ranges) {
    const clampSetpoint = (valueC, range) =>
        valueC === null || !range ? null : clampNumber(valueC, range.min, range.max);
    return {
        ...values,
        heatSetpointC: clampSetpoint(values.heatSetpointC, ranges.heatSetpointC),
        coolSetpointC: clampSetpoint(values.coolSetpointC, ranges.coolSetpointC),
    };
}
