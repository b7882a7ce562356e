import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { formatCode } from '@ingle/domain/codes';
import { DEMO_LOGINS } from './demo/logins.js';
import { startDemoHome } from './demo/startDemoHome.js';
import { startDiscoveryServer } from './discoveryServer.js';
import { createAccount } from './emulators/accounts.js';
import { startEmulators } from './emulators/startEmulators.js';
import { startExpoServer } from './expo.js';
import { spawnGateway } from './gateway/spawnGateway.js';
import { getDataDirectory } from './paths.js';
import { getDevPorts, LOOPBACK_HOST } from './ports.js';
import { assertInstalled, assertPortsFree } from './prerequisites.js';
import { runCommand } from './runCommand.js';
import { STACK_EXTENSIONS } from './stackExtensions.js';

const ALL_INTERFACES = '0.0.0.0';
const ports = getDevPorts();

/** Starts the demo home's gateway and an unpaired one. Returns the rows that describe them in the summary. */
async function startGateways({ host, isLan, cleanupStack }) {
    const discoveryServer = await startDiscoveryServer({ port: ports.discovery });
    cleanupStack.add(discoveryServer.stop);
    const extensions = await Promise.all(
        STACK_EXTENSIONS.map((startExtension) => startExtension({ host, isLan, cleanupStack, discoveryServer })),
    );

    const unpairedGateway = await spawnGateway({ host, port: ports.unpairedGateway, advertisesOnLan: isLan });
    cleanupStack.add(() => unpairedGateway.dispose());
    discoveryServer.addService(() => unpairedGateway.getService());

    const owner = await createAccount(DEMO_LOGINS.owner);
    cleanupStack.add(owner.close);
    const { gateway: demoGateway } = await startDemoHome({
        ...Object.assign({}, ...extensions.map((extension) => extension.gatewayOptions)),
        owner,
        memberLogin: DEMO_LOGINS.member,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        host,
        port: ports.demoGateway,
        advertisesOnLan: isLan,
        cleanupStack,
    });
    discoveryServer.addService(() => demoGateway.getService());

    return [
        ['Unpaired gateway', `port ${ports.unpairedGateway}, pairing code ${formatCode(unpairedGateway.pairingCode)}`],
        ...extensions.flatMap((extension) => extension.summaryRows ?? []),
    ];
}

function describePhoneAddress(isLan) {
    if (!isLan) {
        return 'start with "npm run dev -- --lan"';
    }
    const urls = Object.values(networkInterfaces())
        .flat()
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => `http://${address}:${ports.preview}`);
    return `open ${urls.join(' or ')} in the development build`;
}

function printSummary(rows) {
    const labelWidth = Math.max(...rows.map(([label]) => label.length));
    const lines = rows.map(([label, text]) => `  ${label.padEnd(labelWidth)}  ${text}`);
    console.log(['', 'Ingle is running. Ctrl-C stops everything.', '', ...lines, ''].join('\n'));
}

await runCommand(async (cleanupStack) => {
    const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
    const host = isLan ? ALL_INTERFACES : LOOPBACK_HOST;
    await assertInstalled(['firebase', 'java']);
    await assertPortsFree(host, ports);

    console.log('Starting the Firebase emulators and Expo...');
    let isRunning = false;
    const servers = [
        await startEmulators({ host }),
        startExpoServer({ isLan, onLine: (line) => isRunning && console.log(line) }),
    ];
    servers.forEach((server) => cleanupStack.add(server.stop));
    await Promise.all(servers.map((server) => server.ready));

    console.log('Starting the gateways and simulating two weeks in the demo home...');
    const gatewayRows = await startGateways({ host, isLan, cleanupStack });

    const describeLogin = ({ email, password }) => `${email}, password ${password}`;
    printSummary([
        ['Browser preview', `http://${LOOPBACK_HOST}:${ports.preview}`],
        ['Phone', describePhoneAddress(isLan)],
        ['Owner login', describeLogin(DEMO_LOGINS.owner)],
        ['Member login', `${describeLogin(DEMO_LOGINS.member)} (front door only)`],
        ...gatewayRows,
        ['Logs', getDataDirectory()],
    ]);
    isRunning = true;

    throw await Promise.race(servers.map((server) => server.exited));
});
