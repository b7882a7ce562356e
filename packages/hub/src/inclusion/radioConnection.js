import { IngleError } from '@ingle/domain/errors';
import { getBackoffDelayMs } from '@ingle/protocol/backoff';

/**
 * Keeps one radio adapter connected, and retries with backoff when it is missing or unplugged.
 * `openConnection(onDisconnect)` resolves to the adapter's connection. It is undefined with no adapter configured.
 */
export function createRadioConnection({ kind, openConnection, onStatusChange, clock, logger }) {
    let state = { status: openConnection ? 'connecting' : 'notConfigured', errorCode: null };
    let connection = null;
    let failureCount = 0;
    let isStopped = false;

    function setState(status, errorCode = null) {
        state = { status, errorCode };
        onStatusChange(status);
    }

    async function closeConnection() {
        const closedConnection = connection;
        connection = null;
        await closedConnection?.close().catch((error) => logger.warn({ kind, err: error }, 'Radio failed to close'));
    }

    async function handleFailure(error) {
        failureCount += 1;
        logger[failureCount === 1 ? 'warn' : 'debug']({ kind, reason: error.message }, 'Radio is unavailable');
        const closing = closeConnection();
        setState('unavailable', error instanceof IngleError ? error.code : 'RADIO_UNAVAILABLE');
        await closing;
        clock.startTimer(getBackoffDelayMs(failureCount), connectRadio);
    }

    async function connectRadio() {
        if (isStopped || !openConnection) {
            return;
        }
        try {
            connection = await openConnection((error) => connection && handleFailure(error));
        } catch (error) {
            await handleFailure(error);
            return;
        }
        if (isStopped) {
            await closeConnection();
            return;
        }
        failureCount = 0;
        // Only now, because a device that comes online may be sent a command at once.
        connection.announceNodes();
        logger.info({ kind }, 'Radio is ready');
        setState('ready');
    }

    return {
        connect: connectRadio,
        getState: () => state,
        getConnection: () => connection,

        requireConnection() {
            if (!connection) {
                throw new IngleError('RADIO_UNAVAILABLE', `kind=${kind} has status=${state.status}`);
            }
            return connection;
        },

        async stop() {
            isStopped = true;
            await closeConnection();
        },
    };
}
