import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChevronRight } from '../../../components/icons';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, sizes, spacing } from '../../../constants/theme';
import { formatWallTime } from '../../../utils/formatTime';
import { describeTransition } from './weekSummary';

/** `onPress` is undefined for a member who may not edit. */
export function TransitionRow({ thermostat, transition, onPress }) {
    const { label, icon, color, setpointText } = describeTransition(transition, thermostat);
    const time = formatWallTime(transition.time);

    return (
        <PressableScale
            aria-label={`${time}, ${label}, ${setpointText}`}
            isDisabled={!onPress}
            onPress={onPress}
            style={styles.row}
        >
            <Row isWrapping style={styles.description}>
                <Text variant="value" style={time === transition.time ? styles.time : styles.twelveHourTime}>
                    {time}
                </Text>
                <Chip icon={icon} label={label} color={color} />
            </Row>
            <Text variant="value">{setpointText}</Text>
            {onPress && <ChevronRight size={sizes.icon} color={colors.mutedText} />}
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: spacing.gap },
    description: { flex: 1 },
    time: { minWidth: 52 },
    twelveHourTime: { minWidth: 78 },
});
