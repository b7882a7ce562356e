import { MAX_INTERVAL_WEEKS } from '@ingle/domain/rules/schedule';
import { useState } from 'react';
import { DateRow } from '../../../components/DateRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatText';
import { describeInterval } from '../wording/describeSchedule';

export function RecurrenceRows({ schedule, today, onChange }) {
    const { intervalWeeks, startDate, endDate } = schedule;
    const [isIntervalOpen, setIsIntervalOpen] = useState(false);

    const intervalStepper = (
        <Stepper
            label="Weeks"
            value={intervalWeeks}
            min={1}
            max={MAX_INTERVAL_WEEKS}
            formatValue={(count) => formatCount(count, 'week')}
            onChange={(count) => onChange({ intervalWeeks: count })}
        />
    );
    return (
        <ListGroup>
            {isIntervalOpen ? (
                <ListRow title="Every" trailing={intervalStepper} style={{ paddingVertical: spacing.tiny }} />
            ) : (
                <ListRow
                    title="Repeats"
                    value={describeInterval(intervalWeeks)}
                    onPress={() => setIsIntervalOpen(true)}
                />
            )}
            <DateRow
                title="Starts"
                value={startDate === today ? null : startDate}
                placeholder="Today"
                onChange={(date) => onChange({ startDate: date })}
            />
            <DateRow
                title="Ends"
                value={endDate}
                placeholder="Never"
                minimumDate={startDate > today ? startDate : today}
                onChange={(date) => onChange({ endDate: date })}
                onClear={() => onChange({ endDate: null })}
            />
        </ListGroup>
    );
}
