import { registerShutdown } from '@ingle/device-kit/host/runProcess';
import { startGateway } from './startGateway.js';

/** Runs a gateway as the whole process. A signal or an uncaught exception stops it in order. */
export async function runGateway(options) {
    const { logger } = options;
    const startup = startGateway(options);

    registerShutdown({
        async stop() {
            await (await startup).stop();
            logger.info('Gateway stopped');
        },
        onUncaughtException: (error) => logger.fatal({ err: error }, 'Uncaught exception'),
    });
    // A stray rejection in one radio library must not stop the rest of the home.
    process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

    await startup;
}
