import { programChangesSchema } from '@ingle/domain/climate/program';
import {
    holdEndSchema,
    setHold,
    setOffTimer,
    setVacation,
    timerMinutesSchema,
    updateProgram,
    vacationSchema,
} from '@ingle/domain/climate/requestedState';
import { clampSetpoints, presetNameSchema, setpointsSchema } from '@ingle/domain/climate/setpoints';
import { listUpcomingTargets } from '@ingle/domain/climate/target';
import { WEEK_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireThermostat } from './requireThermostat.js';

const resourceIdsSchema = z.array(idSchema).min(1).max(100);

/** The requests with which members change what thermostats are asked to do, beyond plain commands. */
export function createControlRequests(index) {
    function requireRoomThermostat(viewer, resourceId) {
        const thermostat = requireThermostat(index, viewer, resourceId, 'control');
        if (thermostat.record.type === 'boiler') {
            throw new IngleError('UNSUPPORTED_ATTRIBUTE', `resourceId=${resourceId} is a boiler and has no setpoints`);
        }
        return thermostat;
    }

    /** Each request names `resourceIds`, and changes either all of them or, if one refuses, none. */
    function createHandler({ audience, fields, changeState, getLogEntry }) {
        function handleRequest({ resourceIds, ...params }, viewer) {
            const thermostats = [...new Set(resourceIds)].map((id) => requireRoomThermostat(viewer, id));
            const states = thermostats.map(({ record, getTime }) =>
                changeState(record.requestedState, params, getTime()),
            );
            thermostats.forEach((thermostat, stateIndex) => {
                thermostat.addLogEntry(getLogEntry(params, states[stateIndex]), viewer.cause);
                thermostat.setRequestedState(states[stateIndex], viewer.cause);
            });
        }
        return { audience, schema: z.object({ resourceIds: resourceIdsSchema, ...fields }), handleRequest };
    }

    function listUpcomingChanges({ record, traits, getTime }) {
        const { nowMs, timeZone } = getTime();
        return listUpcomingTargets(record.requestedState, { fromMs: nowMs, toMs: nowMs + WEEK_MS, timeZone }).map(
            ({ source, endsAt, ...change }) => ({ resourceId: record.id, ...clampSetpoints(change, traits.ranges) }),
        );
    }

    return {
        setThermostatHold: createHandler({
            audience: 'member',
            fields: { end: holdEndSchema },
            changeState: (state, { end }, time) => setHold(state, end, time),
            getLogEntry: (params, { hold }) => ({ type: 'hold', endsAt: hold.endsAt }),
        }),
        setThermostatOffTimer: createHandler({
            audience: 'member',
            fields: { minutes: timerMinutesSchema.nullable() },
            changeState: (state, { minutes }, time) => setOffTimer(state, minutes, time),
            getLogEntry: ({ minutes }) => ({ type: 'offTimer', minutes }),
        }),
        updateThermostatProgram: createHandler({
            audience: 'fullAccess',
            fields: programChangesSchema.shape,
            changeState: updateProgram,
            getLogEntry: ({ isEnabled }) => ({ type: 'program', isEnabled }),
        }),
        updateThermostatPreset: createHandler({
            audience: 'fullAccess',
            fields: { preset: presetNameSchema, setpoints: setpointsSchema },
            changeState: (state, { preset, setpoints }) => ({
                ...state,
                presets: { ...state.presets, [preset]: setpoints },
            }),
            getLogEntry: ({ preset }) => ({ type: 'preset', preset }),
        }),
        setThermostatVacation: createHandler({
            audience: 'fullAccess',
            fields: { vacation: vacationSchema.nullable() },
            changeState: (state, { vacation }, time) => setVacation(state, vacation, time),
            getLogEntry: ({ vacation }) => ({ type: 'vacation', vacation }),
        }),
        getUpcomingThermostatChanges: {
            audience: 'fullAccess',
            schema: z.object({}),
            handleRequest: () => index.listThermostats().flatMap(listUpcomingChanges),
        },
    };
}
