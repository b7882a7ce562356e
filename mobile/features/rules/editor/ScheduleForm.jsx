import { MAX_SUN_OFFSET_MINUTES, scheduleSchema } from '@ingle/domain/rules/schedule';
import { Card } from '../../../components/Card';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { TimeDisplay } from '../../../components/TimeDisplay';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { capitalizeFirst } from '../../../utils/formatText';
import { formatTimeZone } from '../../../utils/formatTime';
import { GatewayLocationRow } from '../GatewayLocationRow';
import { describeScheduleTime } from '../wording/describeSchedule';
import { NextRuns } from './NextRuns';
import { RecurrenceRows } from './RecurrenceRows';

const TIME_SOURCE_OPTIONS = [
    { value: null, label: 'Time' },
    { value: 'sunrise', label: 'Sunrise' },
    { value: 'sunset', label: 'Sunset' },
];

export function ScheduleForm({ schedule, today, home, onChange }) {
    const { data: validSchedule, error } = scheduleSchema.safeParse(schedule);
    const applyChanges = (changes) => onChange({ ...schedule, ...changes });

    return (
        <>
            <SegmentedControl
                label="Runs at"
                options={TIME_SOURCE_OPTIONS}
                value={schedule.sunEvent}
                onChange={(sunEvent) => applyChanges({ sunEvent })}
            />
            {schedule.sunEvent ? (
                <Card>
                    <Stepper
                        label="Offset"
                        value={schedule.offsetMinutes}
                        min={-MAX_SUN_OFFSET_MINUTES}
                        max={MAX_SUN_OFFSET_MINUTES}
                        step={5}
                        formatValue={() => capitalizeFirst(describeScheduleTime(schedule))}
                        onChange={(offsetMinutes) => applyChanges({ offsetMinutes })}
                    />
                </Card>
            ) : (
                <TimeDisplay
                    label="Time of day"
                    value={schedule.time}
                    caption={`${home.isOnGateway ? 'Gateway' : 'Home'} time · ${formatTimeZone(home.timeZone)}`}
                    onChange={(time) => applyChanges({ time })}
                />
            )}
            {schedule.sunEvent && !home.coordinates && home.hubId && (
                <ListGroup>
                    <GatewayLocationRow hubId={home.hubId} />
                </ListGroup>
            )}
            <WeekdayPicker value={schedule.days} onChange={(days) => applyChanges({ days })} />
            <RecurrenceRows schedule={schedule} today={today} onChange={applyChanges} />
            {validSchedule ? (
                <NextRuns schedule={validSchedule} home={home} />
            ) : (
                <InlineError message={error.issues[0].message} />
            )}
        </>
    );
}
