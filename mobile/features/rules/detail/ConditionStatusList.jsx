import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { capitalizeFirst, joinDetails } from '../../../utils/formatText';
import { describeCurrentReading, getConditionClause } from '../wording/describeCondition';
import { describeActiveWindow } from '../wording/describeSchedule';
import { formatSentence } from '../wording/sentenceParts';
import { CONDITION_RESULT_PROPS } from './conditionResults';

/** Shows the hub's current result for each condition, and for the active hours. */
export function ConditionStatusList({ rule, activity, home }) {
    const { conditions, conditionJoin, hysteresisMin, activeWindow } = rule;
    const requirement = conditionJoin === 'all' ? 'all needed' : 'one is enough';

    return (
        <>
            <SectionHeader title={joinDetails('Right now', conditions.length > 1 && requirement)} />
            <ListGroup>
                {conditions.map((condition, index) => (
                    <ListRow
                        key={index}
                        {...CONDITION_RESULT_PROPS[activity.conditions[index].result]}
                        title={capitalizeFirst(formatSentence(getConditionClause(condition, hysteresisMin, home)))}
                        subtitle={capitalizeFirst(describeCurrentReading(condition, home) ?? '')}
                    />
                ))}
                {activeWindow && (
                    <ListRow
                        {...CONDITION_RESULT_PROPS[activity.windowState.isOpen]}
                        title="Active hours"
                        subtitle={capitalizeFirst(describeActiveWindow(activeWindow))}
                    />
                )}
            </ListGroup>
        </>
    );
}
