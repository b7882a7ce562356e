import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { getBackoffDelayMs } from '@ingle/protocol/backoff';
import isEqual from 'fast-deep-equal';
import { openDeviceSession } from './deviceSession.js';
import { createReportLimiter, RATE_LIMIT_RETRY_DELAY_MS } from './reportLimiter.js';

export const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Keeps a session with one kit device open from `connect()` until `stop()`. It uses discovery only while the stored
 * address does not answer. Anyone can advertise the device's id, so an address is stored only after a handshake.
 */
export function createDeviceLink(context, { connector, discovery, deviceId }) {
    const { registry, clock, logger } = context;
    const reportLimiter = createReportLimiter(context, deviceId);
    let attempt = null;
    let discoveredAddress = null;
    let usesDiscoveredAddress = false;
    let failureCount = 0;
    let cancelRetry = null;
    let stopWatching = null;
    let isKeyRefused = false;

    /** Alternates between the two addresses, so that a false advertisement cannot hide the stored one. */
    function selectAddress() {
        usesDiscoveredAddress = discoveredAddress !== null && !usesDiscoveredAddress;
        return usesDiscoveredAddress ? discoveredAddress : registry.getDevice(deviceId).address;
    }

    function handleDiscovery(address) {
        if (isEqual(address, discoveredAddress)) {
            return;
        }
        discoveredAddress = address;
        failureCount = 0;
        if (!attempt) {
            connectDevice();
        }
    }

    function stopDiscovery() {
        stopWatching?.();
        stopWatching = null;
        discoveredAddress = null;
    }

    function cancelAttempt() {
        cancelRetry?.();
        attempt?.session?.close();
        attempt = null;
    }

    function handleFailure(error) {
        if (attempt.session) {
            registry.setDeviceOnline(deviceId, false, clock.getWallTimeMs());
        }
        cancelAttempt();
        if (error.code === 'REPORT_RATE_EXCEEDED') {
            logger.warn({ deviceId }, 'Disconnected a kit device that exceeded the report rate limit');
            stopDiscovery();
            cancelRetry = clock.startTimer(RATE_LIMIT_RETRY_DELAY_MS, connectDevice);
            return;
        }
        failureCount += 1;
        isKeyRefused ||= error.code === 'UNKNOWN_KEY';
        logger[failureCount === 1 ? 'info' : 'debug'](
            { deviceId, errorCode: error.code },
            'Kit device is not connected',
        );
        cancelRetry = clock.startTimer(getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS), connectDevice);
        stopWatching ??= discovery?.watchService(registry.getDevice(deviceId).description.id, handleDiscovery);
    }

    function handleSubscribed() {
        failureCount = 0;
        isKeyRefused = false;
        stopDiscovery();
        registry.setDeviceOnline(deviceId, true, clock.getWallTimeMs());
    }

    /** Replaces the current attempt, and resolves when this one has succeeded or failed. */
    async function connectDevice() {
        cancelAttempt();
        const ownAttempt = (attempt = { session: null });
        const isCurrent = () => attempt === ownAttempt;
        const onClose = (error) => isCurrent() && handleFailure(error);
        try {
            const session = await openDeviceSession(context, {
                connector,
                reportLimiter,
                deviceId,
                address: selectAddress(),
                onClose,
            });
            if (!isCurrent()) {
                session.close();
                return;
            }
            attempt.session = session;
            await session.subscribe();
            if (isCurrent()) {
                handleSubscribed();
            }
        } catch (error) {
            onClose(error);
        }
    }

    return {
        connect: connectDevice,
        /** Whether the device has said that it is no longer paired with this hub. */
        isKeyRefused: () => isKeyRefused,

        async sendRequest(method, params) {
            if (!attempt?.session) {
                throw new IngleError(
                    'HUB_UNREACHABLE',
                    `method=${method} was not sent: deviceId=${deviceId} has no session`,
                );
            }
            return attempt.session.sendRequest(method, params);
        },

        stop() {
            cancelAttempt();
            stopDiscovery();
        },
    };
}
