import { FROST_SETPOINT_C } from '@ingle/domain/climate/decideThermostat';
import { MINUTE_MS } from '@ingle/domain/durations';
import {
    AppWindow,
    CalendarCog,
    Droplets,
    Fan,
    Flame,
    Hourglass,
    Power,
    Snowflake,
    Thermometer,
    TriangleAlert,
    Unplug,
    Zap,
} from '../../components/icons';
import { colors } from '../../constants/theme';
import { formatList } from '../../utils/formatText';
import { formatTime } from '../../utils/formatTime';
import { describeStatus } from '../devices/describeStatus';
import { formatSetpoint, formatSetpoints } from './setpointDisplay';

const IDLE = { icon: Thermometer, color: colors.secondaryText };
const STALE = { color: colors.mutedText, isActive: false };
const WAITING = { icon: Hourglass, color: colors.accentText };
const PAUSED = { icon: AppWindow, color: colors.statusInfo };
const FAULT = { icon: TriangleAlert, color: colors.statusAlert };
const HEATING = { icon: Flame, color: colors.heatAccent, isActive: true };
const COOLING = { icon: Snowflake, color: colors.coolAccent, isActive: true };

function describeDeferral(verb, { at, isCompressor }, { status, nowMs }) {
    const minuteCount = Math.max(Math.round((at - nowMs) / MINUTE_MS), 1);
    const heaterName = status.type === 'boiler' ? 'boiler' : 'heater';
    return {
        ...WAITING,
        text: `${verb} in ${minuteCount} min to protect the ${isCompressor ? 'compressor' : heaterName}`,
    };
}

function describePreheat({ direction, setpointC, arrivalAt }, { unit, timeZone }) {
    const goal = `${formatSetpoint(setpointC, unit)} by ${formatTime(arrivalAt, timeZone)}`;
    return direction === 'heating'
        ? { ...HEATING, text: `Warming up to ${goal}` }
        : { ...COOLING, text: `Cooling down to ${goal}` };
}

// A description has either `text`, a line of its own, or `setpointLabel`, which the setpoint completes.
const DESCRIBERS = {
    heating: () => ({ ...HEATING, setpointLabel: 'Heating to', attribute: 'heatSetpointC' }),
    cooling: () => ({ ...COOLING, setpointLabel: 'Cooling to', attribute: 'coolSetpointC' }),
    maintaining: () => ({ ...HEATING, setpointLabel: 'Keeping it at', attribute: 'heatSetpointC' }),
    idle: () => ({ ...IDLE, setpointLabel: 'Idle · set to' }),
    off: () => ({ icon: Power, color: colors.mutedText, setpointLabel: 'Off · set to', text: 'Off' }),
    auxiliaryHeating: () => ({ ...HEATING, icon: Zap, text: 'Heating with backup heat' }),
    fanOnly: () => ({ ...COOLING, icon: Fan, text: 'Only the fan is running' }),
    dry: () => ({ ...COOLING, icon: Droplets, text: 'Drying the air' }),
    deviceProgram: () => ({ ...IDLE, icon: CalendarCog, text: 'Following its own program' }),
    preheat: describePreheat,
    frost: (reason, { unit }) => ({
        ...HEATING,
        icon: Snowflake,
        text: `Frost protection: heating to ${formatSetpoint(FROST_SETPOINT_C, unit)}`,
    }),
    windowOpen: ({ resourceNames: [name = 'a window'] }) => ({ ...PAUSED, text: `Paused: ${name} is open` }),
    windowClosed: ({ resourceNames: [name = 'The window'] }) => ({
        ...PAUSED,
        text: `${name} is closed. Resuming shortly`,
    }),
    startDeferred: (...args) => describeDeferral('Starts', ...args),
    stopDeferred: (...args) => describeDeferral('Stops', ...args),
    sensorLost: () => ({ ...FAULT, text: 'Stopped: no temperature reading' }),
    sensorLostHeating: () => ({ ...FAULT, text: 'No temperature reading. Heating a little to protect the pipes' }),
    overheated: () => ({ ...FAULT, text: 'Stopped: a sensor reads too hot' }),
    outputNotResponding: ({ resourceNames: [name = 'A switch'] }) => ({ ...FAULT, text: `${name} isn’t responding` }),
    outputMissing: () => ({ ...FAULT, text: 'Stopped: its switch was removed' }),
    boilerIdle: () => ({ ...IDLE, icon: Flame, text: 'No room needs heat' }),
    boilerDemand: ({ resourceNames }) => ({
        ...HEATING,
        text: resourceNames.length > 0 ? `Heating for ${formatList(resourceNames)}` : 'Heating',
    }),
};

function describeWriteStatus({ resource, status }) {
    const deviceName = resource.category === 'valve' ? 'valve' : 'thermostat';
    return {
        pending: { ...WAITING, setpointLabel: 'Changing to' },
        queued: { ...WAITING, text: `Waiting for the ${deviceName} to wake` },
        unconfirmed: { ...FAULT, color: colors.statusWarning, text: `The ${deviceName} hasn’t answered. Still trying` },
        failed: { ...FAULT, text: `The ${deviceName} refused the change. Still trying` },
    }[status.writeStatus];
}

/**
 * Returns why the thermostat is doing what it does: `{ text, icon, color, isActive }`, and `setpointLabel` where
 * the text is only that label and the setpoint. `setpoints` are those on screen, which may be a draft.
 */
export function describeReason(thermostat, setpoints = thermostat.setpoints) {
    const { resource, status, unit, nowMs } = thermostat;
    if (!resource.online) {
        const text = describeStatus(resource, { nowMs });
        return { ...STALE, icon: Unplug, setpointLabel: 'Offline · set to', text };
    }
    const description = describeWriteStatus(thermostat) ?? DESCRIBERS[status.reason.code](status.reason, thermostat);
    const { setpointLabel, attribute } = description;
    const setpointText = attribute
        ? formatSetpoint(setpoints[attribute], unit)
        : formatSetpoints(setpoints, thermostat);
    return { text: `${setpointLabel} ${setpointText}`, ...description, ...(thermostat.isStale && STALE) };
}
