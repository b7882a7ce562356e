import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from './waitUntil.js';

export const DEV_ENTRY_POINT_PATH = path.join(import.meta.dirname, 'main.js');
// `startTestStack` sets this variable.
const DEFAULT_ENTRY_POINT_PATH = process.env.INGLE_GATEWAY_BUNDLE_PATH ?? DEV_ENTRY_POINT_PATH;

/** Starts one process of the dev entry point with `options`, and resolves when it listens. */
export async function startGatewayProcess({ entryPointPath = DEFAULT_ENTRY_POINT_PATH, ...options }, onOutput) {
    const child = fork(entryPointPath, [JSON.stringify(options)], { execArgv: ['--expose-gc'], silent: true });
    const replyHandlers = new Map();
    let status;
    let errorOutput = '';
    let exitError;

    const exited = once(child, 'close').then(([exitCode, signal]) => {
        exitError = new Error(`gateway exited with ${signal ?? `code ${exitCode}`}: ${errorOutput.trim()}`);
        replyHandlers.forEach((handleReply) => handleReply({ errorText: exitError.message }));
        return exitCode;
    });
    child.stdout.setEncoding('utf8').on('data', onOutput);
    child.stderr.setEncoding('utf8').on('data', onOutput);
    child.stderr.on('data', (text) => (errorOutput += text));
    child.on('message', (message) => {
        status = message.status ?? status;
        replyHandlers.get(message.callId)?.(message);
    });

    function assertRunning() {
        if (exitError) {
            throw exitError;
        }
    }

    function waitForStatus(isExpected) {
        return waitUntil(() => {
            assertRunning();
            return status && isExpected(status);
        });
    }

    async function callControlHandler(name, argument) {
        assertRunning();
        const callId = randomUUID();
        child.send({ callId, name, argument });
        const { result, errorText } = await new Promise((resolve) => replyHandlers.set(callId, resolve));
        replyHandlers.delete(callId);
        if (errorText) {
            throw new Error(`${name} failed in the gateway: ${errorText}`);
        }
        return result;
    }

    await waitForStatus(() => true);

    return {
        pid: child.pid,
        getStatus: () => ({ ...status, isRunning: !exitError }),
        waitForStatus,
        callControlHandler,
        /** Resolves to the exit code. */
        terminate(signal) {
            child.kill(signal);
            return exited;
        },
    };
}
