import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../../components/PressableScale';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, sizes, spacing, typography } from '../../../constants/theme';
import { formatPercent } from '../../../utils/formatNumber';
import { capitalizeFirst, joinDetails } from '../../../utils/formatText';
import { SETPOINT_APPEARANCES } from '../climateAppearance';
import { formatRoomTemperature, formatSetpoint } from '../setpointDisplay';

// The dial does not grow with the text size.
const MAX_FONT_SCALE = 1.15;

function SetpointChoice({ attribute, text, isSelected, onSelect }) {
    const { name, color } = SETPOINT_APPEARANCES[attribute];
    return (
        <PressableScale
            role="radio"
            aria-label={`${capitalizeFirst(name)}, ${text}`}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(attribute)}
            style={[styles.choice, isSelected && { borderBottomColor: color }]}
        >
            <Text variant="valueLarge" color={color} maxFontSizeMultiplier={1}>
                {text}
            </Text>
        </PressableScale>
    );
}

/** The centre of the dial. With two setpoints, each is a choice of what the step buttons change. */
export function DialReadout({
    thermostat,
    reason,
    setpoints,
    attributes,
    selectedAttribute,
    onSelectAttribute,
    style,
}) {
    const { status, unit, mode, isStale } = thermostat;
    const roomTemperature = formatRoomTemperature(thermostat);
    const humidity = status.humidityPercent === null ? null : formatPercent(status.humidityPercent);
    const {
        icon: Icon,
        color,
        setpointLabel = 'Set to',
    } = reason.setpointLabel ? reason : { color: colors.secondaryText };

    return (
        <View style={[styles.readout, style]}>
            <Row gap={spacing.tiny} aria-live="polite">
                {Icon && <Icon size={sizes.smallIcon} color={color} />}
                <Text weight="semiBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {setpointLabel}
                </Text>
            </Row>
            {attributes.length === 1 ? (
                <Text
                    variant="displayLarge"
                    color={mode === 'off' || isStale ? colors.mutedText : undefined}
                    maxFontSizeMultiplier={1}
                    style={styles.setpoint}
                >
                    {formatSetpoint(setpoints[selectedAttribute], unit)}
                </Text>
            ) : (
                <Row role="radiogroup" aria-label="Target to adjust" style={styles.choices}>
                    {attributes.map((attribute) => (
                        <SetpointChoice
                            key={attribute}
                            attribute={attribute}
                            text={formatSetpoint(setpoints[attribute], unit)}
                            isSelected={attribute === selectedAttribute}
                            onSelect={onSelectAttribute}
                        />
                    ))}
                </Row>
            )}
            <Text color={colors.mutedText} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {roomTemperature
                    ? joinDetails(`${isStale ? 'Was' : 'Now'} ${roomTemperature}`, humidity)
                    : 'No reading'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    readout: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        paddingBottom: spacing.gap,
        pointerEvents: 'box-none',
    },
    // Centres the digits, which the degree sign would push to the left.
    setpoint: { paddingLeft: spacing.gap },
    choices: { height: typography.displayLarge.lineHeight },
    choice: {
        minWidth: sizes.touchTarget,
        height: 48,
        justifyContent: 'center',
        borderBottomWidth: 3,
        borderBottomColor: colors.transparent,
    },
});
