import * as z from 'zod';

// Forms show these schemas' messages, so they are in the user's words.

export const MAX_NAME_LENGTH = 40;
const MAX_ZONE_NAME_LENGTH = 30;
const MIN_PASSWORD_LENGTH = 8;

/** Returns a schema for a one-line name. Runs of whitespace and control characters become one space. */
function createNameSchema(maxLength) {
    return z
        .string()
        .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' '))
        .trim()
        .min(1, 'Enter a name.')
        .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const nameSchema = createNameSchema(MAX_NAME_LENGTH);
export const zoneNameSchema = createNameSchema(MAX_ZONE_NAME_LENGTH);

/** Ids are also Firestore path segments, where names like `__name__` are reserved. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);
export const publicKeySchema = z.string().regex(/^[\w-]{43}$/);
export const timestampSchema = z.number().min(0).max(Date.UTC(2200, 0));

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an e-mail address like you@example.com.'));

export const newPasswordSchema = z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(128, 'Use 128 characters or fewer.');

export const coordinatesSchema = z.object({
    latitude: z.number('Enter a latitude between -90 and 90.').min(-90).max(90),
    longitude: z.number('Enter a longitude between -180 and 180.').min(-180).max(180),
});
