import { Card } from '../../../components/Card';
import { InlineError } from '../../../components/InlineError';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ExplainedControl } from './ExplainedControl';
import { MinutesStepper } from './MinutesStepper';

const DEFAULT_WAIT_MINUTES = 5;

// Each value is the field of the rule that holds the minutes.
const WAIT_OPTIONS = [
    { value: null, label: 'No wait', explanation: 'Runs the moment it is true.' },
    { value: 'delayMin', label: 'Delay', explanation: 'Waits, then runs only if it is still true.' },
    {
        value: 'hysteresisMin',
        label: 'Hysteresis',
        explanation: 'Must stay true the whole time. A break restarts the count.',
    },
];

export function WaitSection({ form: { draft, updateDraft, errors } }) {
    const option = WAIT_OPTIONS.find(({ value }) => draft[value] > 0) ?? WAIT_OPTIONS[0];
    const minutes = draft[option.value] ?? DEFAULT_WAIT_MINUTES;

    function setWait(field, nextMinutes) {
        updateDraft({ delayMin: 0, hysteresisMin: 0, ...(field && { [field]: nextMinutes }) });
    }

    return (
        <>
            <SectionHeader title="Wait" />
            <Card>
                <SegmentedControl
                    label="Wait"
                    options={WAIT_OPTIONS}
                    value={option.value}
                    onChange={(field) => setWait(field, minutes)}
                />
                <ExplainedControl explanation={option.explanation}>
                    {option.value && (
                        <MinutesStepper
                            label={option.label}
                            minutes={minutes}
                            onChange={(value) => setWait(option.value, value)}
                        />
                    )}
                </ExplainedControl>
            </Card>
            <InlineError message={errors.hysteresisMin?.message} />
        </>
    );
}
