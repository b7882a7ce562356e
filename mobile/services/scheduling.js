import { IngleError } from '@ingle/domain/errors';
import { getBackoffDelayMs } from '@ingle/protocol/backoff';

/** Settles like `promise`, or rejects with `errorCode` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs, errorCode) {
    let timer;
    const timeout = new Promise((resolve, reject) => {
        timer = setTimeout(() => reject(new IngleError(errorCode, `no result within ${timeoutMs} ms`)), timeoutMs);
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Resolves to true once the state of a zustand `store` satisfies `predicate`, or to false after `timeoutMs`. */
export function waitForState(store, predicate, timeoutMs) {
    if (predicate(store.getState())) {
        return Promise.resolve(true);
    }
    return new Promise((resolve) => {
        const timer = setTimeout(() => finishWaiting(false), timeoutMs);
        const unsubscribe = store.subscribe((state) => predicate(state) && finishWaiting(true));

        function finishWaiting(isSatisfied) {
            clearTimeout(timer);
            unsubscribe();
            resolve(isSatisfied);
        }
    });
}

/** `schedule()` runs `callback` at once, and then at most once per `intervalMs` for as long as calls continue. */
export function createThrottle(callback, intervalMs) {
    let timer = null;
    let isPending = false;

    function scheduleCall() {
        isPending = timer !== null;
        if (!isPending) {
            timer = setTimeout(endInterval, intervalMs);
            callback();
        }
    }

    function endInterval() {
        timer = null;
        if (isPending) {
            scheduleCall();
        }
    }

    function cancelCall() {
        clearTimeout(timer);
        timer = null;
    }

    return { schedule: scheduleCall, cancel: cancelCall };
}

/**
 * Returns a task that repeats `runAttempt(signal)` with backoff until it resolves or `stop()` aborts `signal`.
 * `start(delayMs)` resets the backoff, and has no other effect while an attempt is in progress.
 */
export function createRetryingTask(runAttempt, { maxDelayMs, onFailure } = {}) {
    let timer;
    let abortController = null;
    let failureCount = 0;

    async function runNextAttempt() {
        abortController = new AbortController();
        const { signal } = abortController;
        try {
            await runAttempt(signal);
        } catch (error) {
            if (!signal.aborted) {
                failureCount += 1;
                timer = setTimeout(runNextAttempt, getBackoffDelayMs(failureCount, maxDelayMs));
                onFailure?.(error);
            }
        }
        if (!signal.aborted) {
            abortController = null;
        }
    }

    return {
        start(delayMs = 0) {
            failureCount = 0;
            if (!abortController) {
                clearTimeout(timer);
                timer = setTimeout(runNextAttempt, delayMs);
            }
        },
        stop() {
            clearTimeout(timer);
            abortController?.abort();
            abortController = null;
        },
    };
}

/** Returns `retain()`, which returns `release()`. `onChange(isRetained)` follows the first retain and last release. */
export function createReferenceCounter(onChange) {
    const references = new Set();
    return function retainReference() {
        function releaseReference() {
            if (references.delete(releaseReference) && references.size === 0) {
                onChange(false);
            }
        }
        if (references.add(releaseReference).size === 1) {
            onChange(true);
        }
        return releaseReference;
    };
}

/** Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time and settles like `task`. */
export function createTaskQueue() {
    let lastTask = Promise.resolve();
    return function enqueueTask(task) {
        const runTask = () => task();
        lastTask = lastTask.then(runTask, runTask);
        return lastTask;
    };
}
