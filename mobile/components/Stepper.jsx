import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { playHaptic } from '../utils/haptics';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Row } from './Row';
import { Text } from './Text';

export function Stepper({
    label,
    value,
    min = -Infinity,
    max = Infinity,
    step = 1,
    formatValue = String,
    onChange,
    isDisabled,
    style,
}) {
    function changeValue(delta) {
        const nextValue = clampNumber(roundToStep(value + delta, step), min, max);
        playHaptic('selection');
        AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
        onChange(nextValue);
    }

    return (
        <Row role="group" aria-label={label} gap={spacing.tiny} justify="space-between" style={style}>
            <IconButton
                icon={Minus}
                label={`Decrease ${label}`}
                isDisabled={isDisabled || value <= min}
                repeatsWhenHeld
                onPress={() => changeValue(-step)}
            />
            <Text variant="value" isCentered style={styles.value}>
                {formatValue(value)}
            </Text>
            <IconButton
                icon={Plus}
                label={`Increase ${label}`}
                isDisabled={isDisabled || value >= max}
                repeatsWhenHeld
                onPress={() => changeValue(step)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    value: { minWidth: 64 },
});
