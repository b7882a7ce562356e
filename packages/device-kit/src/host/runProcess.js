import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** Prints an expected failure or a failed system call as one line, anything else with its stack, and exits with 1. */
export function exitWithError(error) {
    console.error(error instanceof IngleError || error.syscall ? error.message : error);
    process.exit(1);
}

/** On a signal or an uncaught exception, awaits `stop()`, so that heaters turn off, and then ends the process. */
export function registerShutdown({ stop, onUncaughtException }) {
    let isStopping = false;

    async function stopProcess(exitCode) {
        // npm forwards Ctrl-C, so the process receives SIGINT twice.
        if (isStopping) {
            return;
        }
        isStopping = true;
        setTimeout(() => {
            exitWithError(new IngleError('SHUTDOWN_TIMEOUT', `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`));
        }, SHUTDOWN_TIMEOUT_MS);
        await stop().catch(exitWithError);
        process.exit(exitCode);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => stopProcess(0));
    }
    process.on('uncaughtException', (error) => {
        onUncaughtException(error);
        stopProcess(1);
    });
}
