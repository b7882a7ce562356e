import { WHITE_HEX } from '@ingle/domain/capabilities';
import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { colord } from 'colord';
import { ColorXY } from 'zigbee-herdsman-converters/lib/color';
import { bindExpose, bindSwitch, findFeature } from './exposeBinding.js';

// One mired is 100 K at 10,000 K, so a finer step could not be confirmed.
const TEMPERATURE_STEP_K = 100;
const MIRED_LIMITS = [100, 1000];

export function bindLevel(feature) {
    const { value_max: maxLevel = 254 } = feature;
    return bindExpose(feature, {
        capability: 'level',
        attributes: { percent: maxLevel < 100 ? { step: 100 / maxLevel } : {} },
        decodeValue: (level) => ({ percent: Math.min(100, Math.round((100 * level) / maxLevel)) }),
        encodeValue: (percent) => Math.round((percent * maxLevel) / 100),
    });
}

function bindColourTemperature(feature, isWhite) {
    const minMireds = clampNumber(feature.value_min ?? 153, ...MIRED_LIMITS);
    const maxMireds = clampNumber(feature.value_max ?? 500, ...MIRED_LIMITS);
    const convertToKelvin = (mireds) => roundToStep(1e6 / mireds, TEMPERATURE_STEP_K);
    return bindExpose(feature, {
        capability: 'colour',
        attributes: {
            temperatureK: {
                min: convertToKelvin(maxMireds),
                max: convertToKelvin(minMireds),
                step: TEMPERATURE_STEP_K,
            },
        },
        decodeValue: (mireds, state) => ({
            temperatureK: isWhite(state) === false ? undefined : convertToKelvin(mireds),
            hex: isWhite(state) ? WHITE_HEX : undefined,
        }),
        encodeValue: (kelvin) =>
            clampNumber(Math.round(1e6 / roundToStep(kelvin, TEMPERATURE_STEP_K)), minMireds, maxMireds),
    });
}

const COLOUR_CODECS = {
    color_xy: {
        decodeValue: ({ x, y }) =>
            x === undefined || !y ? undefined : new ColorXY(x, y).toRGB().gammaUncorrected().toHEX(),
        encodeValue: (hex) => ({ hex }),
    },
    color_hs: {
        decodeValue: ({ hue, saturation }) =>
            hue === undefined || saturation === undefined
                ? undefined
                : colord({ h: hue, s: saturation, v: 100 }).toHex(),
        encodeValue(hex) {
            const { h: hue, s: saturation } = colord(hex).toHsv();
            return { hue, saturation };
        },
    },
};

function bindColour(feature, isWhite) {
    const { decodeValue, encodeValue } = COLOUR_CODECS[feature.name];
    return bindExpose(feature, {
        capability: 'colour',
        attributes: { hex: {} },
        decodeValue: (colour, state) => ({ hex: isWhite(state) ? WHITE_HEX : decodeValue(colour) }),
        encodeValue,
    });
}

export function bindLight(expose) {
    const state = findFeature(expose, 'state');
    const brightness = findFeature(expose, 'brightness');
    const colour = findFeature(expose, 'color_xy', 'color_hs');
    const colourTemperature = findFeature(expose, 'color_temp');

    // A light reports both a colour and a temperature; only the one of its mode is real. Undefined with no mode yet.
    const modeProperty = ['color_mode', expose.endpoint].filter(Boolean).join('_');
    const isWhite = (values) => values[modeProperty] && values[modeProperty] === 'color_temp';

    return [
        state && bindSwitch(state, 'onOff', 'on', { category: 'light' }),
        brightness && bindLevel(brightness),
        colour && bindColour(colour, isWhite),
        colourTemperature && bindColourTemperature(colourTemperature, colour ? isWhite : () => undefined),
    ];
}
