// The entry point of the thread that bridgeThread.js starts. Any failure ends the thread.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { createPrivateDirectory } from '@ingle/device-kit/host/privateFiles';

function emitEvent(eventName, value) {
    parentPort.postMessage({ eventName, value });
}

const storageDirectory = path.join(workerData.directory, workerData.nodeId);
// matter.js writes its keys with default permissions. It takes seconds to load, so unusable storage fails first.
createPrivateDirectory(storageDirectory);
// After a power cut or a restore, this lock can name the pid of an unrelated process. The gateway's own lock suffices.
rmSync(path.join(storageDirectory, 'matter.lock'), { force: true });

const { createMatterBridge } = await import('./matterBridge.js');
const bridge = await createMatterBridge({ ...workerData, emitEvent });
parentPort.on('message', async ({ method, argument }) => emitEvent(`${method}Result`, await bridge[method](argument)));
