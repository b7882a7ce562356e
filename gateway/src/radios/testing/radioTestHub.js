import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { getValue } from '@ingle/domain/resources';
import { startTestHub, STRICT_LOGGER } from '@ingle/hub/testing/testHub';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { createGatewayFeatures } from '../../features.js';
import { createLogger } from '../../logger.js';

const RETRY_STEP_MS = 100;
const VALUE_TIMEOUT_MS = 20_000;

function parseAttributePath(attributePath) {
    const [capability, attribute] = attributePath.split('.');
    return { capability, attribute };
}

/** Starts a hub with a gateway's features, on a virtual clock, and resolves when the radio of `kind` is ready. */
export async function startRadioTestHub({ kind, simulator, environment }) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ingle-radio-'));
    let logText = '';
    const logger = createLogger('debug', { write: (line) => (logText += line) });
    logger.error = STRICT_LOGGER.error;
    const testHub = await startTestHub({ logger, features: createGatewayFeatures({ environment, dataDirectory }) });

    const getRadio = () => testHub.owner.listItems('radios').find((radio) => radio.kind === kind);
    const getResource = ({ id }) => testHub.owner.getItem('resources', id);
    const sendRadioRequest = (method, params) => testHub.owner.sendRequest(method, { kind, ...params });
    const waitForRadioStatus = (status) => waitUntil(() => getRadio().status === status);

    /** Runs the clock, and with it the retry timer, until the adapter is connected. */
    function retryUntilReady() {
        return waitUntil(async () => {
            await testHub.clock.advanceBy(RETRY_STEP_MS);
            return getRadio().status === 'ready';
        });
    }

    /** Resolves to the pending node once its interview has ended. */
    async function includeNode(device, pin = device.pin) {
        const knownAddresses = getRadio().nodes.map(({ address }) => address);
        simulator.pairingDevices.push(device);
        await sendRadioRequest('startInclusion');
        const node = await waitUntil(async () => {
            if (getRadio().pinRequest) {
                await sendRadioRequest('submitSecurityPin', { pin });
            }
            return getRadio().nodes.find(
                ({ address, status }) => !knownAddresses.includes(address) && status !== 'interviewing',
            );
        });
        await sendRadioRequest('stopInclusion');
        return node;
    }

    /** Includes and sets up `device`, and resolves to its resources. */
    async function addDevice(device) {
        const { address } = await includeNode(device);
        const { deviceId, resourceId } = await sendRadioRequest('setUpNode', { address, name: 'Device' });
        await waitUntil(() => getResource({ id: resourceId }).online);
        return testHub.owner.listItems('resources').filter((resource) => resource.deviceId === deviceId);
    }

    /** `expectedValues` is keyed by `capability` or `capability.attribute`. */
    async function waitForValues(resource, expectedValues) {
        const readValue = ({ capability, attribute }) => getValue(getResource(resource), capability, attribute);
        const readValues = () =>
            Object.fromEntries(Object.keys(expectedValues).map((key) => [key, readValue(parseAttributePath(key))]));
        await waitUntil(() => isDeepStrictEqual(readValues(), expectedValues), VALUE_TIMEOUT_MS).catch(() =>
            assert.deepEqual(readValues(), expectedValues),
        );
    }

    await waitForRadioStatus('ready');
    return Object.assign(testHub, {
        dataDirectory,
        getRadio,
        getResource,
        sendRadioRequest,
        waitForRadioStatus,
        retryUntilReady,
        includeNode,
        addDevice,
        waitForValues,
        getLogText: () => logText,
        sendCommand: ({ id }, attributePath, value) =>
            testHub.owner.executeCommand({ resourceId: id, ...parseAttributePath(attributePath), value }),
        async dispose() {
            await testHub.stop();
            simulator.stop();
            await rm(dataDirectory, { recursive: true });
        },
    });
}
