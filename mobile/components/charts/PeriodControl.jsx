import { SegmentedControl } from '../SegmentedControl';

const PERIOD_OPTIONS = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
    { value: 'month', label: 'Month' },
];

export function PeriodControl(controlProps) {
    return <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...controlProps} />;
}
