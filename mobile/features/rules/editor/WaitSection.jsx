import { isButtonCondition } from '@ingle/domain/rules/conditions';
import { Card } from '../../../components/Card';
import { InlineError } from '../../../components/InlineError';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { describeWait } from '../wording/describeWait';
import { ExplainedControl } from './ExplainedControl';
import { MinutesStepper } from './MinutesStepper';
import { getInitialWaitMinutes, getWaitChanges } from './waitChanges';

// Each value is the field of the rule that holds the minutes.
const WAIT_OPTIONS = [
    { value: null, label: 'No wait' },
    { value: 'delayMin', label: 'Delay' },
    { value: 'hysteresisMin', label: 'Hysteresis' },
];

/** Hysteresis is not offered where it would be invalid: with a button, or with a schedule alone. */
function listWaitOptions({ conditions, schedule, hysteresisMin }) {
    const isMomentary = conditions.some(isButtonCondition) || (schedule !== null && conditions.length === 0);
    return isMomentary && hysteresisMin === 0
        ? WAIT_OPTIONS.filter(({ value }) => value !== 'hysteresisMin')
        : WAIT_OPTIONS;
}

export function WaitSection({ form: { draft, updateDraft, errors } }) {
    const option = WAIT_OPTIONS.find(({ value }) => draft[value] > 0) ?? WAIT_OPTIONS[0];
    const setWait = (field, minutes) => updateDraft(getWaitChanges(draft, field, minutes));

    return (
        <>
            <SectionHeader title="Wait" />
            <Card>
                <SegmentedControl
                    label="Wait"
                    options={listWaitOptions(draft)}
                    value={option.value}
                    onChange={(field) => setWait(field, draft[field] || getInitialWaitMinutes(draft, field))}
                />
                <ExplainedControl explanation={describeWait(draft)}>
                    {option.value && (
                        <MinutesStepper
                            label={option.label}
                            minutes={draft[option.value]}
                            onChange={(minutes) => setWait(option.value, minutes)}
                        />
                    )}
                </ExplainedControl>
            </Card>
            <InlineError message={errors.hysteresisMin?.message} />
        </>
    );
}
