import { EventEmitter, once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@ingle/domain/durations';

const STOP_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Runs `createMatterBridge(workerData)` in a worker thread, so that matter.js can neither block the hub while it loads
 * nor end the gateway when it throws. Apply one payload at a time. That rejects once the thread has ended.
 */
export function startBridgeThread(workerData, { logger, onCommand, onChange }) {
    const worker = new Worker(new URL('./bridgeWorker.js', import.meta.url), { workerData });
    const exitController = new AbortController();
    const events = new EventEmitter()
        .on('command', onCommand)
        .on('pairingChanged', onChange)
        .on('warning', (text) => logger.warn({ library: 'matter' }, text));

    worker.on('message', ({ eventName, value }) => events.emit(eventName, value));
    worker.on('error', (error) => logger.warn({ err: error }, 'Voice bridge thread failed'));
    worker.on('exit', () => {
        exitController.abort();
        onChange();
    });

    async function callMethod(method, argument) {
        worker.postMessage({ method, argument });
        const [result] = await once(events, `${method}Result`, { signal: exitController.signal });
        return result;
    }

    return {
        nodeId: workerData.nodeId,
        applyPayload: (update) => callMethod('applyPayload', update),
        async stop() {
            const timeout = setTimeout(() => worker.terminate(), STOP_TIMEOUT_MS);
            await Promise.allSettled([callMethod('stop')]);
            clearTimeout(timeout);
            await worker.terminate();
        },
    };
}
