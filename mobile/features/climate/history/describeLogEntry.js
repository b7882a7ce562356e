import { FROST_START_C } from '@ingle/domain/climate/decideThermostat';
import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import {
    AppWindow,
    CalendarClock,
    Fan,
    Hand,
    Plane,
    Settings2,
    Snowflake,
    Sunrise,
    Timer,
} from '../../../components/icons';
import { colors } from '../../../constants/theme';
import { formatDate, formatDuration, formatTime } from '../../../utils/formatTime';
import { describeCause, getCauseIcon } from '../../devices/describeCause';
import { describeFanMode, DIRECTION_APPEARANCES, getModeAppearance, PRESET_APPEARANCES } from '../climateAppearance';
import { formatSetpoint, formatSetpoints } from '../setpointDisplay';

const SCHEDULE = { icon: CalendarClock, color: colors.accentText };
const VACATION = { icon: Plane, color: colors.statusInfo };
const TIMER = { icon: Timer, color: colors.statusInfo };

/** Holds and vacations begin and end by the clock, which the hub records as the program's doing. */
function describeProgramCause({ source, previousSource }) {
    if (source === 'vacation') {
        return 'For your vacation';
    }
    return { vacation: 'The vacation ended', hold: 'The hold ended' }[previousSource] ?? 'By the schedule';
}

function describeSetpoints(entry, thermostat) {
    const setpointText = formatSetpoints(entry, { ...thermostat, mode: entry.mode });
    const preset = PRESET_APPEARANCES[entry.preset];
    return {
        icon: preset?.icon ?? getCauseIcon(entry.cause),
        color: preset?.color ?? colors.heatAccent,
        title: preset ? `${preset.label} ${setpointText}` : `Set to ${setpointText}`,
        ...(entry.cause.type === 'program' && { subtitle: describeProgramCause(entry) }),
    };
}

function describeMode({ value, cause }) {
    const { label, icon, color = colors.accentText } = getModeAppearance(value);
    const title = value === 'off' ? 'Turned off' : `Switched to ${label}`;
    return { icon, color, title, ...(cause.type === 'thermostat' && { subtitle: 'By the timer' }) };
}

const DESCRIBERS = {
    setpoints: describeSetpoints,
    mode: describeMode,
    fanMode: ({ value }) => ({ icon: Fan, color: colors.coolAccent, title: `Fan set to ${describeFanMode(value)}` }),
    windowPause: ({ contactName, durationMs }) => ({
        icon: AppWindow,
        color: colors.statusInfo,
        title: durationMs === undefined ? 'Paused' : `Paused for ${formatDuration(durationMs)}`,
        subtitle: `${contactName} ${durationMs === undefined ? 'is' : 'was'} open`,
    }),
    preheat: ({ direction, arrivalAt }, { timeZone }) => ({
        icon: Sunrise,
        color: colors.statusWarning,
        title: 'Started early',
        subtitle: `To be ${DIRECTION_APPEARANCES[direction].adjective} by ${formatTime(arrivalAt, timeZone)}`,
    }),
    frost: (entry, { unit }) => ({
        icon: Snowflake,
        color: colors.statusInfo,
        title: 'Frost protection started',
        subtitle: `It fell below ${formatSetpoint(FROST_START_C, unit)}`,
    }),
    hold: ({ at, endsAt }, { timeZone }) => ({
        icon: Hand,
        color: colors.heatAccent,
        title:
            endsAt === null
                ? 'Held until resumed'
                : `Held until ${(endsAt - at < DAY_MS ? formatTime : formatDate)(endsAt, timeZone)}`,
    }),
    offTimer: ({ minutes }) => ({
        ...TIMER,
        title: minutes === null ? 'Timer cancelled' : `Timer set for ${formatDuration(minutes * MINUTE_MS)}`,
    }),
    program: ({ isEnabled }) => ({
        ...SCHEDULE,
        title: `Schedule ${{ true: 'turned on', false: 'turned off' }[isEnabled] ?? 'edited'}`,
    }),
    preset: ({ preset }) => ({
        ...SCHEDULE,
        icon: PRESET_APPEARANCES[preset].icon,
        title: `${PRESET_APPEARANCES[preset].label} temperature edited`,
    }),
    vacation: ({ vacation }) => ({ ...VACATION, title: vacation ? 'Vacation planned' : 'Vacation cancelled' }),
    settings: () => ({ icon: Settings2, color: colors.accentText, title: 'Settings changed' }),
};

/** Returns the `icon`, `color`, `title` and `subtitle` of one entry of a thermostat's log. */
export function describeLogEntry(entry, thermostat, userId) {
    return { subtitle: describeCause(entry.cause, userId), ...DESCRIBERS[entry.type](entry, thermostat) };
}
