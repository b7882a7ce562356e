import { timeWindowSchema } from '@ingle/domain/timeWindow';
import { Column } from './Column';
import { InlineError } from './InlineError';
import { ListGroup } from './ListGroup';
import { TimeRow } from './TimeRow';
import { WeekdayPicker } from './WeekdayPicker';

/** Edits `{ startTime, endTime, days }` and shows why it is invalid, if it is. */
export function TimeWindowEditor({ value, onChange }) {
    const { error } = timeWindowSchema.safeParse(value);
    const isOvernight = value.endTime < value.startTime;

    return (
        <Column>
            <ListGroup>
                <TimeRow
                    title="From"
                    value={value.startTime}
                    onChange={(startTime) => onChange({ ...value, startTime })}
                />
                <TimeRow
                    title="Until"
                    subtitle={isOvernight ? 'The next day' : undefined}
                    value={value.endTime}
                    onChange={(endTime) => onChange({ ...value, endTime })}
                />
            </ListGroup>
            <WeekdayPicker value={value.days} onChange={(days) => onChange({ ...value, days })} />
            <InlineError message={error?.issues[0].message} />
        </Column>
    );
}
