import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { bundleGateway } from '../gateway/scripts/bundleGateway.js';
import { getEmulatorEnvironment } from './emulators/emulatorClients.js';
import { startEmulators } from './emulators/startEmulators.js';
import { exportBundles } from './expo.js';
import { DEV_ENTRY_POINT_PATH } from './gateway/gatewayProcess.js';
import { getDataDirectory } from './paths.js';
import { DEFAULT_BASE_PORT, getDevPorts, LOOPBACK_HOST } from './ports.js';
import { assertInstalled, assertPortsFree } from './prerequisites.js';

// A port range of its own lets the tests run while `npm run dev` does.
const TEST_BASE_PORT = DEFAULT_BASE_PORT + 100;

async function servePreviewExport(cleanupStack) {
    const outputDirectory = getDataDirectory('preview');
    await exportBundles('dev', outputDirectory, ['--platform=web']);
    const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
    await once(server.listen(getDevPorts().preview, LOOPBACK_HOST), 'listening');
    cleanupStack.add(() => server.close().closeAllConnections());
}

/**
 * Starts the emulators and, if `hasPreview`, serves a production-mode export of the browser preview. It sets the
 * environment variables through which this process and its children find them.
 */
export async function startTestStack(cleanupStack, { hasPreview = true } = {}) {
    process.env.INGLE_BASE_PORT ??= String(TEST_BASE_PORT);
    Object.assign(process.env, getEmulatorEnvironment());
    await assertInstalled(['firebase', 'java', ...(hasPreview ? ['chromium'] : [])]);
    await assertPortsFree(LOOPBACK_HOST, getDevPorts());

    // Most tests start a gateway, and a bundle starts faster than the source.
    process.env.INGLE_GATEWAY_BUNDLE_PATH = await bundleGateway(getDataDirectory('test-gateway'), DEV_ENTRY_POINT_PATH);

    const emulators = await startEmulators();
    cleanupStack.add(emulators.stop);
    await Promise.all([emulators.ready, hasPreview && servePreviewExport(cleanupStack)]);
}
