import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { IngleError, parseInput } from '@ingle/domain/errors';
import { DEFAULT_DEVICE_PORT } from '@ingle/domain/kit/messages';
import * as z from 'zod';

const USAGE = `Options:
  --port PORT            Default ${DEFAULT_DEVICE_PORT}; 0 selects a free port
  --host ADDRESS         Default every interface; a loopback address turns mDNS off
  --mdns-interface NAME  Default every interface
  --data-directory PATH  Holds the keys; default ~/.ingle-devices/MODEL
  --reset                Unpair the device, then run it`;

const OPTIONS = {
    port: { type: 'string' },
    host: { type: 'string' },
    'mdns-interface': { type: 'string' },
    'data-directory': { type: 'string' },
    reset: { type: 'boolean', default: false },
};

const portSchema = z.coerce.number('--port must be an integer in 0..65535').int().min(0).max(65535).optional();

function getDefaultDataDirectory(model) {
    return path.join(
        homedir(),
        '.ingle-devices',
        String(model)
            .toLowerCase()
            .replace(/[^\p{L}\p{N}]+/gu, '-'),
    );
}

/** Returns the options of `startDevice` and `shouldReset`, or throws INVALID_ARGUMENT with the usage. */
export function parseCommandLine(commandArguments, model) {
    try {
        const { values } = parseArgs({ args: commandArguments, options: OPTIONS });
        return {
            port: parseInput(portSchema, values.port),
            host: values.host,
            mdnsInterface: values['mdns-interface'],
            dataDirectory: values['data-directory'] ?? getDefaultDataDirectory(model),
            shouldReset: values.reset,
        };
    } catch (error) {
        throw new IngleError('INVALID_ARGUMENT', `${error.message}\n\n${USAGE}`);
    }
}
