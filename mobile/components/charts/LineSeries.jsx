import { Fragment, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { addStepCorners, splitAtGaps } from './linePaths';

const DASH_PATTERN = [4, 4];
const MARKER_RADIUS = 4;

/** Draws one series of a `LineChart`. A step series is extended to `lastTimeMs`. */
export function LineSeries({ series, lastTimeMs, markedPoint, getX, getY, baselineY }) {
    const gradientId = useId();
    const { points, color, isStep, isDashed, hasArea } = series;
    const runs = splitAtGaps(isStep ? addStepCorners(points, lastTimeMs) : points);

    function renderRun(run, index) {
        const line = `M${run.map(({ timeMs, value }) => `${getX(timeMs).toFixed(1)} ${getY(value).toFixed(1)}`).join('L')}`;
        return (
            <Fragment key={index}>
                {hasArea && <Path d={`${line}V${baselineY}H${getX(run[0].timeMs)}Z`} fill={`url(#${gradientId})`} />}
                <Path
                    d={line}
                    fill="none"
                    stroke={color}
                    strokeWidth={isDashed ? 1.5 : 2}
                    strokeLinejoin="round"
                    strokeDasharray={isDashed ? DASH_PATTERN : undefined}
                />
            </Fragment>
        );
    }

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset={0} stopColor={color} stopOpacity={0.3} />
                    <Stop offset={1} stopColor={color} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            {runs.map(renderRun)}
            {Number.isFinite(markedPoint?.value) && (
                <Circle cx={getX(markedPoint.timeMs)} cy={getY(markedPoint.value)} r={MARKER_RADIUS} fill={color} />
            )}
        </>
    );
}
