import { getLocalTime } from '@ingle/domain/localTime';
import { EVERY_DAY, scheduleSchema } from '@ingle/domain/rules/schedule';
import { CalendarClock, CalendarPlus } from '../../../components/icons';
import { capitalizeFirst } from '../../../utils/formatText';
import { describeRecurrence, describeSchedule } from '../wording/describeSchedule';
import { OptionalPartRow } from './OptionalPartRow';
import { ScheduleForm } from './ScheduleForm';

const DEFAULT_SCHEDULE = scheduleSchema.parse({ time: '07:00', days: EVERY_DAY });

export function ScheduleRow({ schedule, home, onChange }) {
    const today = getLocalTime(home.nowMs, home.timeZone).localDate;
    const rowProps = schedule
        ? {
              icon: CalendarClock,
              title: capitalizeFirst(describeSchedule(schedule)),
              subtitle: describeRecurrence(schedule, today),
          }
        : { icon: CalendarPlus, title: 'Add a schedule', subtitle: 'A time of day, sunrise or sunset' };

    return (
        <OptionalPartRow
            {...rowProps}
            isPresent={schedule !== null}
            initialValue={{
                ...DEFAULT_SCHEDULE,
                ...schedule,
                time: schedule?.time ?? DEFAULT_SCHEDULE.time,
                startDate: schedule?.startDate ?? today,
            }}
            schema={scheduleSchema}
            sheetTitle="Schedule"
            renderForm={(value, setValue) => (
                <ScheduleForm schedule={value} today={today} home={home} onChange={setValue} />
            )}
            onChange={onChange}
        />
    );
}
