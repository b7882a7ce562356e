import { getLocalTime } from '@ingle/domain/localTime';
import { useState } from 'react';
import { DateRow } from '../../components/DateRow';
import { ChevronDown, ChevronUp, Clock } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TimeWindowEditor } from '../../components/TimeWindowEditor';
import { ToggleRow } from '../../components/ToggleRow';
import { colors, sizes } from '../../constants/theme';
import { getAccessExpiry, getLastAccessDate } from './accessDates';
import { describeAccessEnd, describeAccessHours } from './describeGrant';

const DEFAULT_WINDOW = { startTime: '09:00', endTime: '17:00', days: [1, 2, 3, 4, 5] };

/** One row with a grant's hours and end date, which expands to edit them. */
export function AccessTimesEditor({ grant, home, isDisabled, onChange }) {
    const [isExpanded, setIsExpanded] = useState(false);
    const { accessWindow, accessExpiresAt } = grant;
    const { timeZone, nowMs } = home;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;

    return (
        <>
            <ListGroup>
                <ListRow
                    icon={Clock}
                    isIconPlain
                    title={describeAccessHours(grant)}
                    subtitle={describeAccessEnd(grant, home)}
                    indicator={<Chevron size={sizes.icon} color={colors.mutedText} />}
                    aria-expanded={isExpanded}
                    isDisabled={isDisabled}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
                {isExpanded && (
                    <DateRow
                        title="Last day"
                        placeholder="None"
                        value={accessExpiresAt && getLastAccessDate(accessExpiresAt, timeZone)}
                        minimumDate={getLocalTime(nowMs, timeZone).localDate}
                        onChange={(date) => onChange({ ...grant, accessExpiresAt: getAccessExpiry(date, timeZone) })}
                        onClear={() => onChange({ ...grant, accessExpiresAt: null })}
                    />
                )}
                {isExpanded && (
                    <ToggleRow
                        title="Only at set hours"
                        subtitle="By the clock at home"
                        value={Boolean(accessWindow)}
                        onChange={(isOn) => onChange({ ...grant, accessWindow: isOn ? DEFAULT_WINDOW : null })}
                    />
                )}
            </ListGroup>
            {isExpanded && accessWindow && (
                <TimeWindowEditor
                    value={accessWindow}
                    onChange={(nextWindow) => onChange({ ...grant, accessWindow: nextWindow })}
                />
            )}
        </>
    );
}
