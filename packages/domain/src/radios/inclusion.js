import { z } from 'zod';

export const RADIO_KINDS = ['zigbee', 'zwave'];
export const INCLUSION_DURATION_SECONDS = 60;

/** The S2 PIN: the first block of a Z-Wave device's DSK. Forms show the message. */
export const securityPinSchema = z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{5}$/, 'Enter the 5 digits of the PIN.');
