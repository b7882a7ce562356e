import { startCoordinatorEmulator } from './zigbee/coordinatorEmulator.js';
import { ZIGBEE_DEVICES } from './zigbee/zigbeeDevices.js';
import { startMockController } from './zwave/mockController.js';
import { ZWAVE_DEVICES } from './zwave/zwaveDevices.js';

const ZIGBEE_DEVICE_NAMES = [
    'valve',
    'light',
    'thermostat',
    'socket',
    'lock',
    'roomSensor',
    'contact',
    'pressureSensor',
];
const ZWAVE_DEVICE_NAMES = ['thermostat', 'lock', 'light', 'socket', 'siren', 'insecureLock'];

/** Starts both emulated adapters, with no devices yet. `environment` points a gateway at them. */
export async function startRadioSimulators(cleanupStack, { joinBatchSize } = {}) {
    const zigbee = await startCoordinatorEmulator({ joinBatchSize });
    cleanupStack.add(zigbee.stop);
    const zwave = await startMockController();
    cleanupStack.add(zwave.stop);
    const environment = { INGLE_ZIGBEE_PORT: zigbee.url, INGLE_ZIGBEE_ADAPTER: 'zstack', INGLE_ZWAVE_PORT: zwave.url };
    return { zigbee, zwave, environment };
}

/** Gives the demo gateway both radios. Each search from the app finds the next sample device. */
export async function startDevRadios({ cleanupStack }) {
    const { zigbee, zwave, environment } = await startRadioSimulators(cleanupStack, { joinBatchSize: 1 });
    zigbee.pairingDevices.push(...ZIGBEE_DEVICE_NAMES.map((name) => ZIGBEE_DEVICES[name]()));
    zwave.pairingDevices.push(...(await Promise.all(ZWAVE_DEVICE_NAMES.map((name) => ZWAVE_DEVICES[name]()))));
    const [thermostat, lock] = zwave.pairingDevices;
    return {
        gatewayOptions: { environment },
        summaryRows: [['Z-Wave PINs', `${thermostat.pin} (first device, a thermostat), ${lock.pin} (second, a lock)`]],
    };
}
