import { convertFromCelsius, convertToCelsius } from '@ingle/domain/temperature';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { formatNumber, formatTemperature } from '../../../utils/formatNumber';
import { DIRECTION_APPEARANCES } from '../climateAppearance';

/** Room temperature, setpoints and the times of heating or cooling, from a `getThermostatChart` answer. */
export function TemperatureChart({ chart, thermostat: { unit, timeZone } }) {
    const convertPoints = (points) =>
        points.map(({ at, value }) => ({ timeMs: at, value: value === null ? null : convertFromCelsius(value, unit) }));
    const directions = Object.entries(DIRECTION_APPEARANCES).map(([direction, appearance]) => ({
        ...appearance,
        ...chart[direction],
    }));
    const targetedDirections = directions.filter(({ setpointPoints }) =>
        setpointPoints.some(({ value }) => value !== null),
    );
    const setpointSeries = targetedDirections.map(({ label, color, setpointPoints }) => ({
        label: targetedDirections.length > 1 ? `${label} target` : 'Target',
        color,
        points: convertPoints(setpointPoints),
        isStep: true,
        isDashed: true,
    }));

    return (
        <Card>
            {chart.isAveraged && <Text variant="caption">Daily averages</Text>}
            <LineChart
                label="Room temperature and target"
                startMs={chart.startMs}
                endMs={chart.endMs}
                timeZone={timeZone}
                series={[
                    { label: 'Room', color: colors.primaryText, points: convertPoints(chart.roomPoints) },
                    ...setpointSeries,
                ]}
                bands={directions.filter(({ intervals }) => intervals.length > 0)}
                formatValue={(degrees) => formatTemperature(convertToCelsius(degrees, unit), unit)}
                formatAxisValue={(degrees) => `${formatNumber(degrees)}°`}
            />
        </Card>
    );
}
