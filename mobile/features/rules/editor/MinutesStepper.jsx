import { MINUTE_MS } from '@ingle/domain/durations';
import { Stepper } from '../../../components/Stepper';
import { formatDuration } from '../../../utils/formatTime';

function createRange(first, last, step) {
    return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

// The steps grow with the value, so that a whole day is within reach.
const MINUTE_VALUES = [
    ...createRange(0, 15, 1),
    ...createRange(20, 60, 5),
    ...createRange(75, 180, 15),
    ...createRange(240, 1440, 60),
];

/** Steps through durations of up to a day. Zero is offered only with a `zeroLabel`. */
export function MinutesStepper({ label, minutes, zeroLabel, onChange }) {
    const values = [...new Set([...MINUTE_VALUES, minutes])].sort((first, second) => first - second);

    return (
        <Stepper
            label={label}
            value={values.indexOf(minutes)}
            min={zeroLabel ? 0 : 1}
            max={values.length - 1}
            formatValue={(index) => (index === 0 ? zeroLabel : formatDuration(values[index] * MINUTE_MS))}
            onChange={(index) => onChange(values[index])}
        />
    );
}
