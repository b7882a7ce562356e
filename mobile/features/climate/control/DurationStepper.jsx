import { MAX_TIMER_MINUTES } from '@ingle/domain/climate/requestedState';
import { MINUTE_MS } from '@ingle/domain/durations';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/Stepper';
import { formatDuration } from '../../../utils/formatTime';

const MINUTE_CHOICES = [1, 5, 10, 15, 30, 45, 60, 90, 120, 180, 240, 300, 360, 480, 600, 720, 1080, MAX_TIMER_MINUTES];

/** Steps through durations from a minute to a day. `minutes` must be one of the choices. */
export function DurationStepper({ minutes, onChange }) {
    return (
        <Card>
            <Stepper
                label="duration"
                value={MINUTE_CHOICES.indexOf(minutes)}
                min={0}
                max={MINUTE_CHOICES.length - 1}
                formatValue={(index) => formatDuration(MINUTE_CHOICES[index] * MINUTE_MS)}
                onChange={(index) => onChange(MINUTE_CHOICES[index])}
            />
        </Card>
    );
}
