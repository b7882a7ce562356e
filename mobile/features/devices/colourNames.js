import { colord } from 'colord';
import { swatches } from '../../constants/theme';

/** Each name applies up to `maxK`; `temperatureK` is what its swatch sets. */
export const WHITE_SHADES = [
    { name: 'Warm white', hex: swatches.warmWhite, temperatureK: 2700, maxK: 3300 },
    { name: 'Neutral white', hex: swatches.neutralWhite, temperatureK: 4000, maxK: 5000 },
    { name: 'Cool white', hex: swatches.coolWhite, temperatureK: 6500, maxK: Infinity },
];

export const COLOUR_SHADES = [
    { name: 'Coral', hex: swatches.coral },
    { name: 'Lavender', hex: swatches.lavender },
    { name: 'Turquoise', hex: swatches.turquoise },
];

const MAX_WHITE_SATURATION = 12;
const HUE_NAMES = [
    { maxHue: 14, name: 'Red' },
    { maxHue: 44, name: 'Orange' },
    { maxHue: 70, name: 'Yellow' },
    { maxHue: 160, name: 'Green' },
    { maxHue: 195, name: 'Turquoise' },
    { maxHue: 255, name: 'Blue' },
    { maxHue: 290, name: 'Purple' },
    { maxHue: 344, name: 'Pink' },
    { maxHue: 360, name: 'Red' },
];

export function getWhiteName(temperatureK) {
    return WHITE_SHADES.find(({ maxK }) => temperatureK <= maxK).name;
}

export function getColourName(hex) {
    const colour = colord(hex);
    const shade = [...WHITE_SHADES, ...COLOUR_SHADES].find((candidate) => colour.isEqual(candidate.hex));
    if (shade) {
        return shade.name;
    }
    const { h: hue, s: saturation } = colour.toHsv();
    return saturation <= MAX_WHITE_SATURATION ? 'White' : HUE_NAMES.find(({ maxHue }) => hue <= maxHue).name;
}
