import { getProgramPeriod } from '@ingle/domain/climate/program';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { roundToStep } from '@ingle/domain/numbers';
import { useState } from 'react';
import { CalendarClock, InfinityIcon, Plane, Timer } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { RadioRow } from '../../../components/RadioRow';
import { capitalizeFirst, formatCount } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { DateTimeRows } from '../DateTimeRows';
import { FormSheet } from '../FormSheet';
import { formatSetpoints } from '../setpointDisplay';
import { TimeZoneNote } from '../TimeZoneNote';
import { DurationStepper } from './DurationStepper';
import { formatUpcomingTime } from './formatUpcomingTime';

const DEFAULT_HOLD_MINUTES = 120;

export function HoldSheet({ thermostat, ...sheetProps }) {
    const { configuration, setpoints, timeZone, nowMs } = thermostat;
    const { hold, program } = configuration;
    const [type, setType] = useState(hold?.type ?? 'nextTransition');
    const [minutes, setMinutes] = useState(DEFAULT_HOLD_MINUTES);
    const [endsAt, setEndsAt] = useState(hold?.type === 'date' ? hold.endsAt : roundToStep(nowMs + DAY_MS, HOUR_MS));

    const nextTransitionAt = getProgramPeriod(program.transitions, nowMs, timeZone).endsAt;
    const options = {
        nextTransition: {
            icon: CalendarClock,
            title: 'Until the next change',
            subtitle: capitalizeFirst(formatDayAndTime(nextTransitionAt, nowMs, timeZone)),
        },
        duration: {
            icon: Timer,
            title: `For ${minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute')}`,
            subtitle: `Until ${formatUpcomingTime(nowMs + minutes * MINUTE_MS, nowMs, timeZone)}`,
        },
        date: { icon: Plane, title: 'Until a date', subtitle: 'For a trip or a holiday' },
        indefinite: { icon: InfinityIcon, title: 'Until I resume', subtitle: 'The schedule stays paused' },
    };

    return (
        <FormSheet
            title={`Hold ${formatSetpoints(setpoints, thermostat)}`}
            subtitle="Your schedule takes over afterwards."
            submitLabel="Hold temperature"
            values={{ type, minutes, endsAt }}
            onSubmit={() => thermostat.sendRequest('setThermostatHold', { end: { type, minutes, endsAt } })}
            {...sheetProps}
        >
            <ListGroup role="radiogroup" aria-label="How long">
                {Object.entries(options).map(([value, rowProps]) => (
                    <RadioRow key={value} {...rowProps} isSelected={value === type} onPress={() => setType(value)} />
                ))}
            </ListGroup>
            {type === 'duration' && <DurationStepper minutes={minutes} onChange={setMinutes} />}
            {type === 'date' && (
                <DateTimeRows
                    dateTitle="Date"
                    timeTitle="Time"
                    valueMs={endsAt}
                    thermostat={thermostat}
                    onChange={setEndsAt}
                />
            )}
            <TimeZoneNote thermostat={thermostat} />
        </FormSheet>
    );
}
