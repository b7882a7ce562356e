import { roundToStep } from '@ingle/domain/numbers';
import { isThresholdCondition } from '@ingle/domain/rules/conditions';
import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { usePreferences } from '../../../hooks/usePreferences';
import { formatNumber } from '../../../utils/formatNumber';
import { describeValue } from '../../devices/describeValue';
import { getDefinition } from '../../scenes/actions/attributeChoices';
import { getNumberScale } from '../../scenes/actions/numberScales';
import { ValueControl } from '../../scenes/actions/ValueControl';
import { getMaxDeadband, updateThreshold } from './conditionDefaults';
import { ExplainedControl } from './ExplainedControl';

const OPERATOR_OPTIONS = [
    { value: 'lt', label: 'Below' },
    { value: 'gt', label: 'Above' },
    { value: 'eq', label: 'Exactly' },
];

function DeadbandControl({ resource, condition, onChange }) {
    const { temperatureUnit } = usePreferences();
    const { attribute, op, value, deadband } = condition;
    const { unit, step, convertToDisplay } = getNumberScale(
        attribute,
        getDefinition(resource, condition),
        temperatureUnit,
    );
    // A deadband is a difference, so it scales between units without their offset.
    const unitRatio = convertToDisplay(1) - convertToDisplay(0);
    const releaseText = describeValue(
        { ...condition, value: op === 'lt' ? value + deadband : value - deadband },
        { temperatureUnit },
    );

    return (
        <ExplainedControl
            title="Margin"
            explanation={
                deadband > 0
                    ? `Stays true until it’s back at ${releaseText}.`
                    : 'A wobbling reading can run the rule again.'
            }
        >
            <Stepper
                label="Margin"
                value={deadband * unitRatio}
                min={0}
                max={getMaxDeadband(condition)}
                step={attribute === 'powerW' ? 1 : step}
                formatValue={(margin) => `${formatNumber(margin, 1)} ${unit}`}
                onChange={(margin) => onChange(roundToStep(margin / unitRatio, 0.01))}
            />
        </ExplainedControl>
    );
}

export function ThresholdControl({ resource, condition, onChange }) {
    // Typing "100" passes through "1", which must not narrow the deadband for good.
    const [chosenDeadband, setChosenDeadband] = useState(condition.deadband);
    const applyChanges = (changes) => onChange(updateThreshold(condition, { ...changes, deadband: chosenDeadband }));

    function chooseDeadband(deadband) {
        setChosenDeadband(deadband);
        onChange({ ...condition, deadband });
    }

    return (
        <>
            <SegmentedControl
                label="Comparison"
                options={OPERATOR_OPTIONS}
                value={condition.op}
                onChange={(op) => applyChanges({ op })}
            />
            <ValueControl resource={resource} reference={condition} onChange={(value) => applyChanges({ value })} />
            {isThresholdCondition(condition) && !Number.isNaN(condition.value) && (
                <DeadbandControl resource={resource} condition={condition} onChange={chooseDeadband} />
            )}
        </>
    );
}
