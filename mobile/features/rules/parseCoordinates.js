import { coordinatesSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { parseNumber } from '../../utils/parseNumber';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-−+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”])?)?)?\s*`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(?${ANGLE}([NS]?)[\s,;]+${ANGLE}([EW]?)\)?$`, 'i');
const FORMAT_MESSAGE = 'Enter a latitude and a longitude, like 51.51, -0.13.';

function parseAngle([sign, degrees, minutes = '0', seconds = '0', hemisphere]) {
    const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
    return /[-−SW]/i.test(sign + hemisphere) ? -magnitude : magnitude;
}

/** Parses coordinates as map apps copy them: `51.51, -0.13`, `51,51 -0,13` or `51°30'26"N 0°7'39"W`. */
export const coordinatesTextSchema = z
    .string()
    .trim()
    .max(60, { message: FORMAT_MESSAGE, abort: true })
    .regex(COORDINATE_PAIR, FORMAT_MESSAGE)
    // `51,5` is one number with a decimal comma, not a pair.
    .refine((text) => !/^[-−+]?\d+,\d+$/.test(text), FORMAT_MESSAGE)
    .transform((text) => {
        const groups = text.match(COORDINATE_PAIR).slice(1);
        return { latitude: parseAngle(groups.slice(0, 5)), longitude: parseAngle(groups.slice(5)) };
    })
    .refine(
        (coordinates) => coordinatesSchema.safeParse(coordinates).success,
        'Latitude goes up to 90, and longitude up to 180.',
    );
