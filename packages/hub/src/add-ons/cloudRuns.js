import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import isEqual from 'fast-deep-equal';
import { collectHomeData, createPreviewPayload } from './homeData.js';
import { executeAddOnCommand, getInstallation } from './installations.js';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE_MS;

function isRunnable(installation) {
    return installation?.runtime === 'cloud' && listDataScopes(installation.grantedScopes).length > 0;
}

/** Returns the time from one attempt to the next. After a failure it starts short and doubles. */
function getRunIntervalMs({ intervalHours }, { failureCount }) {
    const retryDelayMs = failureCount > 0 ? FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1) : Infinity;
    return Math.min(retryDelayMs, intervalHours * HOUR_MS);
}

/** Runs the cloud add-ons: each on its own timer, and at most once at a time. */
export function createCloudRuns(context, records) {
    const { clock, cloud, storage, logger } = context;
    const activeRuns = new Map();
    const timerCancellers = new Map();
    let isStopped = false;

    const isCurrent = (installation) => !isStopped && isEqual(getInstallation(context, installation.id), installation);

    function getFailureOutcome(error) {
        if (error instanceof IngleError) {
            return { errorCode: error.code };
        }
        logger.error({ err: error }, 'Add-on run failed');
        return { errorCode: 'INTERNAL_ERROR' };
    }

    /** Only the function knows the installation's aliases, so the pending delivery holds others. */
    async function callDeliveryFunction({ id: addOnId, grantedScopes }, homeData) {
        records.beginPendingDelivery(addOnId, createPreviewPayload(context, homeData, grantedScopes));
        if (!storage.commit()) {
            throw new IngleError('STORAGE_FAILED', `The delivery to addOnId=${addOnId} could not be logged`);
        }
        await storage.waitUntilDurable();
        return cloud.callFunction('deliverAddOnPayload', { addOnId, homeData });
    }

    async function deliverHomeData(installation) {
        const homeData = await collectHomeData(context, installation);
        if (!isCurrent(installation)) {
            return { errorCode: 'ADD_ON_GRANT_CHANGED' };
        }
        const outcome = await callDeliveryFunction(installation, homeData).catch(getFailureOutcome);
        if (isStopped) {
            return outcome;
        }
        records.endPendingDelivery(installation.id, { isUnconfirmed: outcome.errorCode === 'CLOUD_UNREACHABLE' });
        if (outcome.payload) {
            records.logDelivery(installation, outcome);
        }
        return outcome;
    }

    async function performRun(installation) {
        const addOnId = installation.id;
        const { result, commands, errorCode } = await deliverHomeData(installation).catch(getFailureOutcome);
        if (!isCurrent(installation)) {
            return;
        }
        const attemptedAt = clock.getWallTimeMs();
        if (errorCode) {
            const failureCount = records.getRecord(addOnId).failureCount + 1;
            records.updateRecord(addOnId, { attemptedAt, errorCode, failureCount });
            return;
        }
        records.updateRecord(addOnId, { attemptedAt, errorCode: null, failureCount: 0, result, resultAt: attemptedAt });
        commands.forEach((action) => executeAddOnCommand(context, addOnId, action));
    }

    /** Resolves when the run has ended; its outcome is in the record. A run in progress is joined. */
    function runAddOn(addOnId) {
        const installation = getInstallation(context, addOnId);
        if (!isRunnable(installation)) {
            throw new IngleError('ADD_ON_NOT_INSTALLED', `addOnId=${addOnId} is not a cloud add-on with a data scope`);
        }
        if (!activeRuns.has(addOnId)) {
            const run = performRun(installation).finally(() => {
                activeRuns.delete(addOnId);
                scheduleRun(addOnId);
            });
            activeRuns.set(addOnId, run);
        }
        return activeRuns.get(addOnId);
    }

    function scheduleRun(addOnId, minDelayMs = 0) {
        timerCancellers.get(addOnId)?.();
        timerCancellers.delete(addOnId);
        const installation = getInstallation(context, addOnId);
        if (!isRunnable(installation)) {
            return;
        }
        const record = records.getRecord(addOnId);
        // An attempt that lies in the future, after the clock was set back, counts as made now.
        const elapsedMs = Math.max(0, clock.getWallTimeMs() - (record.attemptedAt ?? -Infinity));
        const delayMs = Math.max(minDelayMs, getRunIntervalMs(installation, record) - elapsedMs);
        const cancelTimer = clock.startTimer(delayMs, () => runAddOn(addOnId));
        timerCancellers.set(addOnId, cancelTimer);
    }

    return {
        runAddOn,
        scheduleRun,
        stop() {
            isStopped = true;
        },
    };
}
