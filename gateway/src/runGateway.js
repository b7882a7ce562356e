import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { startGateway } from './startGateway.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** Prints an expected failure or a failed system call as one line, anything else with its stack, and exits with 1. */
export function exitWithError(error) {
    console.error(error instanceof IngleError || error.syscall ? error.message : error);
    process.exit(1);
}

/** Runs a gateway as the whole process. A signal or an uncaught exception stops it in order, so that heaters turn off. */
export async function runGateway(options) {
    const { logger } = options;
    const startup = startGateway(options);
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
        await startup.then((gateway) => gateway.stop()).catch(exitWithError);
        logger.info('Gateway stopped');
        process.exit(exitCode);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => stopProcess(0));
    }
    process.on('uncaughtException', (error) => {
        logger.fatal({ err: error }, 'Uncaught exception');
        stopProcess(1);
    });
    // A stray rejection in one radio library must not stop the rest of the home.
    process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

    await startup;
}
