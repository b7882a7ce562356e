import { MINUTE_MS } from '@ingle/domain/durations';
import { useState } from 'react';
import { Timer } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { PillGroup } from '../../../components/PillGroup';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { formatDayAndTime, formatDuration, formatTime } from '../../../utils/formatTime';
import { FormSheet } from '../FormSheet';
import { TimeZoneNote } from '../TimeZoneNote';
import { DurationStepper } from './DurationStepper';

const QUICK_OPTIONS = [30, 60, 120, 240].map((value) => ({ value, label: formatDuration(value * MINUTE_MS) }));

function OffTimerSheet({ thermostat, ...sheetProps }) {
    const { status, configuration, timeZone, nowMs } = thermostat;
    const [minutes, setMinutes] = useState(60);
    const setTimer = (value) => thermostat.sendRequest('setThermostatOffTimer', { minutes: value });

    return (
        <FormSheet
            title="Turn off later"
            subtitle={configuration?.program.isEnabled ? 'It comes back on at the schedule’s next change.' : undefined}
            submitLabel={`Turn off at ${formatTime(nowMs + minutes * MINUTE_MS, timeZone)}`}
            values={{ minutes }}
            onSubmit={() => setTimer(minutes)}
            removeLabel={status.offAt === null ? undefined : 'Cancel timer'}
            onRemove={() => setTimer(null)}
            {...sheetProps}
        >
            <PillGroup
                label="Turn off in"
                layout="fill"
                options={QUICK_OPTIONS}
                value={minutes}
                onChange={setMinutes}
            />
            <DurationStepper minutes={minutes} onChange={setMinutes} />
            <TimeZoneNote thermostat={thermostat} />
        </FormSheet>
    );
}

function describeTimer({ status, configuration, mode, timeZone, nowMs }) {
    if (status.offAt !== null) {
        return `Turns off ${formatDayAndTime(status.offAt, nowMs, timeZone)}`;
    }
    if (configuration?.resumption) {
        return `Comes back on ${formatDayAndTime(configuration.resumption.at, nowMs, timeZone)}`;
    }
    return mode === 'off' ? 'Already off' : 'No timer set';
}

export function OffTimerRow({ thermostat }) {
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon={Timer}
                color={colors.statusInfo}
                title="Turn off later"
                subtitle={describeTimer(thermostat)}
                onPress={thermostat.mode === 'off' || thermostat.editDisabledReason ? undefined : sheet.open}
            />
            <OffTimerSheet key={sheet.openCount} thermostat={thermostat} {...sheet.sheetProps} />
        </>
    );
}
