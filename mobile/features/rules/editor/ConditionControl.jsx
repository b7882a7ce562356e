import { getDefinition } from '../../scenes/actions/attributeChoices';
import { ValueControl } from '../../scenes/actions/ValueControl';
import { ExplainedControl } from './ExplainedControl';
import { MinutesStepper } from './MinutesStepper';
import { ThresholdControl } from './ThresholdControl';

const PROPOSED_EMPTY_ROOM_MINUTES = 10;

/** The false state can be given a duration, which makes the condition `absentFor`. */
function BooleanControl({ resource, condition, onChange }) {
    const isTrueState = condition.op === 'eq' && condition.value;

    function setAbsentMinutes(minutes) {
        onChange(
            minutes > 0 ? { ...condition, op: 'absentFor', value: minutes } : { ...condition, op: 'eq', value: false },
        );
    }

    function selectState(value) {
        if (value) {
            onChange({ ...condition, op: 'eq', value });
        } else {
            setAbsentMinutes(condition.capability === 'occupancy' ? PROPOSED_EMPTY_ROOM_MINUTES : 0);
        }
    }

    return (
        <>
            <ValueControl resource={resource} reference={{ ...condition, value: isTrueState }} onChange={selectState} />
            {!isTrueState && (
                <ExplainedControl title="For at least" explanation="A change restarts the count.">
                    <MinutesStepper
                        label="Duration"
                        minutes={condition.op === 'absentFor' ? condition.value : 0}
                        zeroLabel="No wait"
                        onChange={setAbsentMinutes}
                    />
                </ExplainedControl>
            )}
        </>
    );
}

export function ConditionControl({ resource, item: condition, onChange }) {
    const { type } = getDefinition(resource, condition);
    if (type === 'number') {
        return (
            <ThresholdControl
                key={`${condition.capability}.${condition.attribute}`}
                resource={resource}
                condition={condition}
                onChange={onChange}
            />
        );
    }
    if (type === 'boolean') {
        return <BooleanControl resource={resource} condition={condition} onChange={onChange} />;
    }
    return (
        <ValueControl
            resource={resource}
            reference={condition}
            onChange={(value) => onChange({ ...condition, value })}
        />
    );
}
