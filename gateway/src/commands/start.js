import { createMdnsAdvertiser } from '@ingle/device-kit/host/mdnsAdvertiser';
import { printPairingCode } from '@ingle/device-kit/host/printPairingCode';
import { readConfig } from '../config.js';
import { createGatewayFeatures } from '../features.js';
import { createLogger } from '../logger.js';
import { runGateway } from '../runGateway.js';
import { waitForReconnections } from '../startup.js';

/** Prints to the terminal, not to the log, what the operator has to do next. */
async function printInstructions({ pairingStatus, pairingCode, port }) {
    if (pairingStatus === 'removed') {
        console.log('This gateway was removed from its network. To pair it again: npm run gateway -- reset');
    } else if (pairingCode) {
        await printPairingCode(pairingCode);
        console.log(`In the Ingle app, choose Add device, then Gateway. This gateway listens on port ${port}.`);
    }
}

export async function startFromEnvironment(environment) {
    const { firebase, dataDirectory, host, port, mdnsInterface, logLevel } = readConfig(environment);
    const logger = createLogger(logLevel);
    let isFirstStatus = true;

    await runGateway({
        dataDirectory,
        host,
        port,
        logger,
        features: createGatewayFeatures({ environment, dataDirectory, host, mdnsInterface }),
        advertiser: createMdnsAdvertiser({ host, interfaceName: mdnsInterface, logger, ready: waitForReconnections() }),
        async connectFirebase() {
            const { connectFirebase } = await import('../cloud/connectFirebase.js');
            return connectFirebase(firebase);
        },
        onStatusChange(status) {
            if (isFirstStatus || status.pairingStatus === 'removed') {
                printInstructions(status);
            }
            isFirstStatus = false;
        },
    });
}
