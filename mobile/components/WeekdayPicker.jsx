import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes } from '../constants/theme';
import { formatWeekday, getOrderedWeekdays } from '../utils/formatTime';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';

/** `value` is a sorted array of weekdays, 0 for Sunday. */
export function WeekdayPicker({ label = 'Days', value, onChange, isDisabled }) {
    function toggleDay(day) {
        onChange(value.includes(day) ? value.filter((selectedDay) => selectedDay !== day) : [...value, day].sort());
    }

    return (
        <Row role="group" aria-label={label} gap={3} justify="space-between" style={isDisabled && styles.disabled}>
            {getOrderedWeekdays().map((day) => {
                const isSelected = value.includes(day);
                return (
                    <PressableScale
                        key={day}
                        role="checkbox"
                        aria-label={formatWeekday(day)}
                        aria-checked={isSelected}
                        haptic="selection"
                        isDisabled={isDisabled}
                        onPress={() => toggleDay(day)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.day, isSelected && styles.selected]}>
                            <Text
                                variant="subtitle"
                                color={isSelected ? colors.primaryText : colors.mutedText}
                                maxFontSizeMultiplier={1.3}
                            >
                                {formatWeekday(day, 'narrow')}
                            </Text>
                        </View>
                    </PressableScale>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    touchTarget: { flex: 1, maxWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
    day: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.controlBackground,
    },
    selected: { backgroundColor: colors.accentFill },
    disabled: { opacity: opacities.disabled },
});
