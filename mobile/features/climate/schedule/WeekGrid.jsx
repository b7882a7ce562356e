import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, getContentColor, radii, sizes, spacing } from '../../../constants/theme';
import { useElementWidth } from '../../../hooks/useElementWidth';
import { formatWallTime, formatWeekday, getOrderedWeekdays } from '../../../utils/formatTime';
import { DAY_MINUTES, describeTransition, listDaySegments } from './weekSummary';

const DAY_LABEL_WIDTH = 38;
const AXIS_LABEL_WIDTH = 44;
const CHARACTER_WIDTH = 7;
const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00', '24:00'];
const MAX_FONT_SCALE = 1.2;

function formatAxisTime(time) {
    const isTwelveHour = formatWallTime('00:00') !== '00:00';
    return formatWallTime(isTwelveHour && time === '24:00' ? '00:00' : time).replace(':00', '');
}

function DayBar({ thermostat, day, barWidth, isSelected, onSelect }) {
    const segments = listDaySegments(thermostat.configuration.program.transitions, day).map(
        ({ transition, minuteCount }) => ({
            time: transition.time,
            minuteCount,
            ...describeTransition(transition, thermostat),
        }),
    );
    const summary = segments.map(({ time, setpointText }) => `${setpointText} from ${formatWallTime(time)}`).join(', ');

    return (
        <PressableScale
            role="radio"
            aria-label={`${formatWeekday(day)}: ${summary}`}
            aria-checked={isSelected}
            haptic="selection"
            onPress={onSelect}
            style={styles.day}
        >
            <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? colors.primaryText : undefined}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.dayLabel}
            >
                {formatWeekday(day, 'short')}
            </Text>
            <Row gap={spacing.hairline} style={styles.bar}>
                {segments.map(({ time, minuteCount, fillColor, setpointText }) => (
                    <View key={time} style={[styles.segment, { flex: minuteCount, backgroundColor: fillColor }]}>
                        {(barWidth * minuteCount) / DAY_MINUTES > setpointText.length * CHARACTER_WIDTH && (
                            <Text
                                variant="labelSmall"
                                weight="semiBold"
                                color={getContentColor(fillColor)}
                                maxFontSizeMultiplier={1}
                            >
                                {setpointText}
                            </Text>
                        )}
                    </View>
                ))}
            </Row>
        </PressableScale>
    );
}

/** The week at a glance. Each day is a choice of which day the list below edits. */
export function WeekGrid({ thermostat, selectedDay, onSelectDay }) {
    const [barWidth, onAxisLayout] = useElementWidth();

    return (
        <Card style={styles.card}>
            <View aria-hidden onLayout={onAxisLayout} style={styles.axis}>
                {AXIS_TIMES.map((time) => (
                    <Text
                        key={time}
                        variant="labelSmall"
                        weight="regular"
                        isCentered
                        maxFontSizeMultiplier={1}
                        style={styles.axisLabel}
                    >
                        {formatAxisTime(time)}
                    </Text>
                ))}
            </View>
            <View role="radiogroup" aria-label="Day">
                {getOrderedWeekdays().map((day) => (
                    <DayBar
                        key={day}
                        thermostat={thermostat}
                        day={day}
                        barWidth={barWidth}
                        isSelected={day === selectedDay}
                        onSelect={() => onSelectDay(day)}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.tiny, paddingBottom: spacing.gap },
    axis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: DAY_LABEL_WIDTH },
    axisLabel: { width: AXIS_LABEL_WIDTH, marginHorizontal: -AXIS_LABEL_WIDTH / 2 },
    day: { flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
    dayLabel: { width: DAY_LABEL_WIDTH },
    bar: { flex: 1 },
    segment: {
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        overflow: 'hidden',
    },
});
