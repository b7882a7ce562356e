import { parseInput } from '@ingle/domain/errors';
import * as z from 'zod';
import { omitBlankValues } from '../config.js';

const ZIGBEE_ADAPTER_TYPES = ['zstack', 'ember', 'deconz', 'zboss', 'zigate'];
// It lies between Wi-Fi channels 1 and 6, and every Zigbee device supports it.
const DEFAULT_ZIGBEE_CHANNEL = 15;

const portSchema = z
    .string()
    .regex(/^(\/.+|COM\d+|tcp:\/\/[^/\s]+:\d{1,5})$/, 'must be a serial path or tcp://host:port')
    .optional();

const environmentSchema = z
    .object({
        INGLE_ZIGBEE_PORT: portSchema,
        INGLE_ZIGBEE_ADAPTER: z
            .string()
            .toLowerCase()
            .pipe(z.enum(ZIGBEE_ADAPTER_TYPES, `must be one of ${ZIGBEE_ADAPTER_TYPES.join(', ')}`))
            .optional(),
        INGLE_ZIGBEE_CHANNEL: z.coerce
            .number('must be an integer in 11..26')
            .int()
            .min(11)
            .max(26)
            .default(DEFAULT_ZIGBEE_CHANNEL),
        INGLE_ZWAVE_PORT: portSchema,
    })
    .refine((variables) => !variables.INGLE_ZIGBEE_PORT?.startsWith('tcp:') || variables.INGLE_ZIGBEE_ADAPTER, {
        path: ['INGLE_ZIGBEE_ADAPTER'],
        message: 'is required with a tcp:// port',
    });

/** Returns the configuration of each radio, or throws INVALID_CONFIGURATION naming the invalid variable. */
export function readRadioConfig(environment) {
    const variables = parseInput(environmentSchema, omitBlankValues(environment), 'INVALID_CONFIGURATION');
    return {
        zigbee: {
            port: variables.INGLE_ZIGBEE_PORT,
            adapterType: variables.INGLE_ZIGBEE_ADAPTER,
            channel: variables.INGLE_ZIGBEE_CHANNEL,
        },
        zwave: { port: variables.INGLE_ZWAVE_PORT },
    };
}
