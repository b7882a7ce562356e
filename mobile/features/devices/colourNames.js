import { getValue } from '@ingle/domain/resources';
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

const MAX_WHITE_SATURATION = 15;
const MAX_WARM_WHITE_SATURATION = 90;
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

/** True for the pale and orange tints with which lights report a colour temperature as RGB. */
function isShadeOfWhite(hex) {
    const { h: hue, s: saturation } = colord(hex).toHsv();
    return saturation <= MAX_WHITE_SATURATION || (hue >= 20 && hue <= 50 && saturation <= MAX_WARM_WHITE_SATURATION);
}

/** Returns `{ hex }` or `{ temperatureK }`, whichever a light shows. It keeps reporting the last value of the other. */
export function getActiveColour(resource) {
    const hex = getValue(resource, 'colour', 'hex');
    const temperatureK = getValue(resource, 'colour', 'temperatureK');
    return temperatureK && (!hex || isShadeOfWhite(hex)) ? { temperatureK } : { hex };
}

export function describeColour({ hex, temperatureK }) {
    return hex ? getColourName(hex) : temperatureK && getWhiteName(temperatureK);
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
