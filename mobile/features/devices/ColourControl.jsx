import { clampNumber } from '@ingle/domain/numbers';
import { getResourceAttribute, hasAttribute } from '@ingle/domain/resources';
import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { Check } from '../../components/icons';
import { PressableScale } from '../../components/PressableScale';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { colors, gradients, opacities, radii, sizes, spacing } from '../../constants/theme';
import { COLOUR_SHADES, describeColour, getColourName, getWhiteName, WHITE_SHADES } from './colourNames';

function convertHueToHex(hue) {
    return colord({ h: hue, s: 100, v: 100 }).toHex();
}

/** Whites use the colour temperature where the light has one, because its white LEDs are brighter. */
function listSwatches(hasHex, whiteRange) {
    const createHexSwatch = (shade) => ({ ...shade, attribute: 'hex', value: shade.hex.toLowerCase() });
    const createWhiteSwatch = (shade) => ({
        ...shade,
        attribute: 'temperatureK',
        value: clampNumber(shade.temperatureK, whiteRange.min, whiteRange.max),
    });
    return [
        ...WHITE_SHADES.map(whiteRange ? createWhiteSwatch : createHexSwatch),
        ...(hasHex ? COLOUR_SHADES.map(createHexSwatch) : []),
    ];
}

function Swatch({ swatch, isSelected, isDisabled, onPress }) {
    return (
        <PressableScale
            role="radio"
            aria-label={swatch.name}
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={onPress}
            style={[styles.touchTarget, isDisabled && styles.disabled]}
        >
            <View style={[styles.swatch, { backgroundColor: swatch.hex }]}>
                {isSelected && <Check size={sizes.icon} color={colors.onFillText} />}
            </View>
        </PressableScale>
    );
}

/** Picks a colour or a shade of white, whichever the light has. Pass only the one of `hex` and `temperatureK` in use. */
export function ColourControl({ resource, hex, temperatureK, onChange, isDisabled }) {
    const hasHex = hasAttribute(resource, 'colour', 'hex');
    const whiteRange = getResourceAttribute(resource, 'colour', 'temperatureK');
    const selectedName = describeColour({ hex, temperatureK });

    return (
        <Column gap={spacing.tiny}>
            {hasHex && (
                <Slider
                    label="Colour"
                    variant="spectrum"
                    gradient={gradients.hue}
                    max={359}
                    value={hex ? colord(hex).hue() : undefined}
                    formatValue={(hue) => getColourName(convertHueToHex(hue))}
                    isDisabled={isDisabled}
                    onChange={(hue) => onChange({ attribute: 'hex', value: convertHueToHex(hue) })}
                />
            )}
            {whiteRange && (
                <Slider
                    label="Shade of white"
                    variant="spectrum"
                    gradient={gradients.colourTemperature}
                    min={whiteRange.min}
                    max={whiteRange.max}
                    step={whiteRange.step}
                    value={temperatureK}
                    formatValue={getWhiteName}
                    isDisabled={isDisabled}
                    onChange={(value) => onChange({ attribute: 'temperatureK', value })}
                />
            )}
            <Row
                role="radiogroup"
                aria-label="Favourite colours"
                gap={spacing.tiny}
                justify={hasHex ? 'space-between' : 'space-around'}
                style={styles.swatches}
            >
                {listSwatches(hasHex, whiteRange).map((swatch) => (
                    <Swatch
                        key={swatch.name}
                        swatch={swatch}
                        isSelected={swatch.name === selectedName}
                        isDisabled={isDisabled}
                        onPress={() => onChange({ attribute: swatch.attribute, value: swatch.value })}
                    />
                ))}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    swatches: { marginTop: spacing.tiny },
    touchTarget: { flex: 1, maxWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
    swatch: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    disabled: { opacity: opacities.disabled },
});
