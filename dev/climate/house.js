import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EQUIPMENT_TYPES } from '@ingle/domain/climate/equipment';
import { parseInput } from '@ingle/domain/errors';
import { parseTimeOfDay } from '@ingle/domain/localTime';
import { STEP_SECONDS } from '@ingle/hub/simulated/climate/thermalModel';
import * as z from 'zod';

export const REFERENCE_DIRECTORY = join(import.meta.dirname, 'houses');
export const COMFORT_SETPOINT_C = 21;
const SETBACK_SETPOINT_C = 18;

/** The setpoints of `setpointProfile: 'program'`, the same on every day. */
export const DAILY_PROGRAM = [
    { time: '06:30', setpointC: COMFORT_SETPOINT_C },
    { time: '09:00', setpointC: SETBACK_SETPOINT_C },
    { time: '17:00', setpointC: COMFORT_SETPOINT_C },
    { time: '22:30', setpointC: SETBACK_SETPOINT_C },
].map((transition) => ({ ...transition, minuteOfDay: parseTimeOfDay(transition.time) }));

// The model diverges with a lag shorter than its step.
const minutesSchema = z.number().min(STEP_SECONDS / 60);

const houseSchema = z.object({
    name: z.string().optional(),
    setpointProfile: z.enum(['constant', 'program']),
    equipmentType: z.enum(EQUIPMENT_TYPES),
    heaterPowerW: z.number().nonnegative(),
    emitterLagMinutes: minutesSchema,
    airJPerK: z.number().positive(),
    massJPerK: z.number().positive(),
    airToMassWPerK: z.number().nonnegative(),
    lossWPerK: z.number().nonnegative(),
    sensorLagMinutes: minutesSchema,
    sensorPeriodMinutes: minutesSchema,
    outdoorMeanC: z.number(),
    outdoorAmplitudeC: z.number(),
});

export async function readHouse(path) {
    return parseInput(houseSchema, JSON.parse(await readFile(path, 'utf8')));
}

export function getScheduledSetpointC({ setpointProfile }, elapsedSeconds) {
    if (setpointProfile === 'constant') {
        return COMFORT_SETPOINT_C;
    }
    const currentMinute = (elapsedSeconds / 60) % (24 * 60);
    return DAILY_PROGRAM.findLast(({ minuteOfDay }) => minuteOfDay <= currentMinute)?.setpointC ?? SETBACK_SETPOINT_C;
}

export function readReferenceHouse(name) {
    return readHouse(join(REFERENCE_DIRECTORY, `${name}.json`));
}

export async function readReferenceHouses() {
    const fileNames = await readdir(REFERENCE_DIRECTORY);
    return Promise.all(fileNames.sort().map((fileName) => readHouse(join(REFERENCE_DIRECTORY, fileName))));
}

/** Returns how much more energy than the baseline a thermostat may use on this house. */
export function getEnergyAllowancePercent({ setpointProfile, equipmentType }) {
    if (setpointProfile === 'constant') {
        return 1;
    }
    return equipmentType === 'underfloor' ? 8 : 3;
}
