import assert from 'node:assert/strict';
import { homedir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from './config.js';

const REQUIRED_VARIABLES = { FIREBASE_PROJECT_ID: 'demo-ingle', FIREBASE_API_KEY: 'demo-api-key' };

test('names every missing variable', () => {
    assert.throws(() => readConfig({ FIREBASE_API_KEY: ' ' }), {
        message: 'FIREBASE_PROJECT_ID is not set; FIREBASE_API_KEY is not set. See .env.example.',
    });
});

test('uses the default for a blank variable', () => {
    const { port, dataDirectory } = readConfig({ ...REQUIRED_VARIABLES, INGLE_PORT: '', INGLE_DATA_DIRECTORY: '' });

    assert.deepEqual({ port, dataDirectory }, { port: 7420, dataDirectory: path.join(homedir(), '.ingle') });
});

test('rejects an invalid port', () => {
    for (const port of ['http', '0', '80.5', '70000']) {
        assert.throws(() => readConfig({ ...REQUIRED_VARIABLES, INGLE_PORT: port }), /INGLE_PORT must be an integer/);
    }
});
