import { MAX_CONDITION_COUNT } from '@ingle/domain/rules/ruleSchema';
import { hasSameTarget } from '@ingle/domain/rules/targets';
import { Info } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { joinDetails } from '../../../utils/formatText';
import { DeviceItemSection } from '../../scenes/actions/DeviceItemSection';
import { describeCondition, describeCurrentReading } from '../wording/describeCondition';
import { ConditionControl } from './ConditionControl';
import { createCondition, listConditionReferences } from './conditionDefaults';
import { ScheduleRow } from './ScheduleRow';
import { getConditionChanges } from './waitChanges';

const JOIN_OPTIONS = [
    { value: 'all', label: 'All are true' },
    { value: 'any', label: 'Any is true' },
];

/** Describes conditions to `DeviceItemSection`. */
function createConditionItemType(hysteresisMin) {
    return {
        addLabel: 'Add condition',
        addHint: 'Motion, a door, a temperature',
        pickerTitle: 'What should it watch?',
        attributeLabel: 'What to watch',
        maxCount: MAX_CONDITION_COUNT,
        listReferences: listConditionReferences,
        createItem: createCondition,
        describeItem(condition, { resource, temperatureUnit }) {
            const home = { getResource: () => resource, temperatureUnit };
            return joinDetails(
                describeCondition(condition, hysteresisMin, home),
                describeCurrentReading(condition, home),
            );
        },
        isReplacedBy: (first, second) =>
            hasSameTarget(first, second) && first.op === second.op && first.value === second.value,
        Control: ConditionControl,
    };
}

export function WhenSection({ form: { draft, updateDraft, errors }, home }) {
    const { conditions, conditionJoin, schedule } = draft;
    const joinControl = conditions.length > 1 && (
        <SegmentedControl
            label="Conditions needed"
            options={JOIN_OPTIONS}
            value={conditionJoin}
            onChange={(value) => updateDraft({ conditionJoin: value })}
        />
    );

    return (
        <>
            <DeviceItemSection
                title="When"
                itemType={createConditionItemType(draft.hysteresisMin)}
                items={conditions}
                hubId={home.resourceHubIds[0]}
                header={joinControl}
                errorMessage={(errors.conditions ?? errors.schedule)?.message}
                onChange={(items) => updateDraft(getConditionChanges(draft, items))}
            >
                <ScheduleRow schedule={schedule} home={home} onChange={(value) => updateDraft({ schedule: value })} />
            </DeviceItemSection>
            {schedule && conditions.length > 0 && (
                <Note icon={Info}>Conditions are checked only at the scheduled time.</Note>
            )}
        </>
    );
}
