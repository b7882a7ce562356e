import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { capitalizeFirst } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import { ActionResultList } from '../../scenes/actions/ActionResultList';
import { getResourceName } from '../../scenes/actions/getResourceName';
import { describeReadingValue } from '../wording/describeCondition';
import { describeLogEntry } from '../wording/describeLogEntry';
import { CONDITION_RESULT_PROPS } from './conditionResults';

function describeLoggedReading(condition, home) {
    if (condition.value === null) {
        return condition.result === 'unknown' ? 'No reading' : 'Not pressed';
    }
    return capitalizeFirst(describeReadingValue(condition, home));
}

/** Shows the readings that decided a log entry, and the outcome of each action. */
export function LogEntrySheet({ entry, home, ...sheetProps }) {
    const { at, conditions, actions = [] } = entry;
    const { title, detail } = describeLogEntry(entry, home);

    return (
        <Sheet
            {...sheetProps}
            title={title}
            subtitle={capitalizeFirst(formatDayAndTime(at, home.nowMs, home.timeZone))}
        >
            {actions.length === 0 && <Text>{detail}.</Text>}
            {conditions.length > 0 && <SectionHeader title="What it saw" />}
            <ListGroup>
                {conditions.map((condition, index) => (
                    <ListRow
                        key={index}
                        {...CONDITION_RESULT_PROPS[condition.result]}
                        title={getResourceName(home.getResource(condition.resourceId))}
                        subtitle={describeLoggedReading(condition, home)}
                    />
                ))}
            </ListGroup>
            {actions.length > 0 && <SectionHeader title="What it did" />}
            <ActionResultList results={actions} ranAtMs={at} />
        </Sheet>
    );
}
