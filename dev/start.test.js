import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { execa } from 'execa';
import { LOOPBACK_HOST } from './ports.js';

function runStartScript(env, scriptArguments = []) {
    return execa(process.execPath, ['start.js', ...scriptArguments], { cwd: import.meta.dirname, env, reject: false });
}

test('npm run dev names a missing prerequisite in one line', async () => {
    const { exitCode, stderr } = await runStartScript({ PATH: import.meta.dirname });

    assert.equal(exitCode, 1);
    assert.match(stderr, /^The Firebase CLI is not on PATH\..*$/);
});

test('npm run dev names a busy port in one line', async (testContext) => {
    const server = createServer().listen(0, LOOPBACK_HOST);
    testContext.after(() => server.close());
    await once(server, 'listening');
    const { port } = server.address();

    const { exitCode, stderr } = await runStartScript({ INGLE_BASE_PORT: String(port) });

    assert.equal(exitCode, 1);
    assert.match(stderr, new RegExp(`^Port ${port} \\(preview\\) is in use\\..*$`));
});

test('npm run dev names an unknown option in one line', async () => {
    const { exitCode, stderr } = await runStartScript({}, ['--wan']);

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Unknown option '--wan'.*$/);
});
