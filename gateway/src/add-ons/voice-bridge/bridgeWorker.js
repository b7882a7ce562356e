// The entry point of the thread that bridgeThread.js starts. Any failure ends the thread.
import { parentPort, workerData } from 'node:worker_threads';
import { createMatterBridge } from './matterBridge.js';

function emitEvent(eventName, value) {
    parentPort.postMessage({ eventName, value });
}

const bridge = await createMatterBridge({ ...workerData, emitEvent });
parentPort.on('message', async ({ method, argument }) => emitEvent(`${method}Result`, await bridge[method](argument)));
