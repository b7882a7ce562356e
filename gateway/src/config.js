import { homedir } from 'node:os';
import path from 'node:path';
import { IngleError } from '@ingle/domain/errors';
import { DEFAULT_GATEWAY_PORT } from '@ingle/protocol/discovery';
import * as z from 'zod';

const requiredTextSchema = z.string('is not set');

const environmentSchema = z.object({
    FIREBASE_PROJECT_ID: requiredTextSchema,
    FIREBASE_API_KEY: requiredTextSchema,
    INGLE_HOST: z.string().optional(),
    INGLE_PORT: z.coerce.number('must be an integer in 1..65535').int().min(1).max(65535).default(DEFAULT_GATEWAY_PORT),
    INGLE_MDNS_INTERFACE: z.string().optional(),
    INGLE_LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug').default('info'),
});

/** A variable left blank in `.env` counts as unset. */
export function omitBlankValues(environment) {
    const entries = Object.entries(environment).map(([name, value]) => [name, value.trim()]);
    return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

export function readDataDirectory(environment) {
    const { INGLE_DATA_DIRECTORY = '~/.ingle' } = omitBlankValues(environment);
    // No shell expands `~` in an environment file.
    return path.resolve(INGLE_DATA_DIRECTORY.replace(/^~(?=\/|$)/, homedir));
}

/** Returns the gateway's configuration, or throws INVALID_CONFIGURATION naming each missing or invalid variable. */
export function readConfig(environment) {
    const { data, error } = environmentSchema.safeParse(omitBlankValues(environment));
    if (error) {
        const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
        throw new IngleError('INVALID_CONFIGURATION', `${problems.join('; ')}. See .env.example.`);
    }
    return {
        firebase: { projectId: data.FIREBASE_PROJECT_ID, apiKey: data.FIREBASE_API_KEY },
        dataDirectory: readDataDirectory(environment),
        host: data.INGLE_HOST,
        port: data.INGLE_PORT,
        mdnsInterface: data.INGLE_MDNS_INTERFACE,
        logLevel: data.INGLE_LOG_LEVEL,
    };
}
