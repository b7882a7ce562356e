import * as z from 'zod';

export const RADIO_KINDS = ['zigbee', 'zwave'];
export const INCLUSION_DURATION_SECONDS = 60;

/** Returns the id of a radio's item in the hub's `radios` collection. */
export function getRadioId(hubId, kind) {
    return `${hubId}-${kind}`;
}

/** The S2 PIN: the first block of a Z-Wave device's DSK. Forms show the message. */
export const securityPinSchema = z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{5}$/, 'Enter the 5 digits of the PIN.');
