import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { Zcl } from 'zigbee-herdsman';
import { BATTERY_TIMEOUT_MS, createAvailabilityMonitor, MAINS_TIMEOUT_MS } from '../availabilityMonitor.js';
import { createReports, describeResources, requireWritableBinding } from '../bindings.js';
import { ARM_MODES } from './actionBindings.js';
import { createConverterSession } from './converterSession.js';
import { probeTimedOff, supportsTimedOff } from './timedOff.js';
import { createZigbeeBindings } from './zigbeeBindings.js';
import { createZigbeeWriter } from './zigbeeWriter.js';

const LOCK_TRAVEL_DURATION_MS = 5 * SECOND_MS;
const CONFIGURE_RETRY_INTERVAL_MS = 5 * MINUTE_MS;
// These poll their parent every few seconds, and their commands must never run late.
const UNQUEUED_CAPABILITIES = ['lock', 'siren'];

/** One interviewed Zigbee device: its configuration, reports, writes and availability. */
export function createZigbeeNode({ device, definition, coordinatorEndpoint, listener, clock, logger, enqueueRefresh }) {
    const address = device.ieeeAddr;
    const reportValues = (reports) => listener.onValues(address, reports);
    const logFailure = (error) => logger.debug({ address, reason: error.message }, 'Zigbee request failed');
    // zigbee-herdsman stores `meta` with the device.
    const storedState = (device.meta.reportedValues ??= {});
    const state = { ...storedState };
    const session = createConverterSession({
        device,
        definition,
        state,
        onPayload: handlePayload,
        onExposesChanged: publishNode,
    });
    const writer = createZigbeeWriter({ device, session, clock, reportValues });
    let bindings = createBindings();
    let nextConfigureMs = -Infinity;
    let isStopped = false;

    const hasCapability = (name) => bindings.some(({ capability }) => capability === name);
    const isOnBattery =
        device.type !== 'Router' && (!device.powerSource?.startsWith('Mains') || hasCapability('battery'));
    const isSleepy = isOnBattery && !UNQUEUED_CAPABILITIES.some(hasCapability);
    const isReachable = !isOnBattery || bindings.some(({ encodeValue }) => encodeValue);
    const silenceTimeoutMs = isOnBattery ? BATTERY_TIMEOUT_MS : MAINS_TIMEOUT_MS;
    const availability = createAvailabilityMonitor({
        clock,
        // A Green Power switch has no battery, and transmits only when pressed.
        timeoutMs: device.type === 'GreenPower' ? Infinity : silenceTimeoutMs,
        pingNode: isReachable ? pingDevice : undefined,
        onAvailability: (online, seenAtMs) => listener.onAvailability(address, online, seenAtMs),
        onReconnect: refreshValues,
    });

    function createBindings() {
        return createZigbeeBindings(definition, device, ({ property, endpoint }) =>
            supportsTimedOff(session.resolveProperty({ property, endpointName: endpoint })),
        );
    }

    function publishNode() {
        bindings = createBindings();
        if (!isStopped) {
            const { vendor: manufacturer, model } = definition;
            listener.onNodeUpdated({
                address,
                status: 'ready',
                manufacturer,
                model,
                isSleepy,
                resources: describeResources(bindings),
            });
        }
    }

    /** The second attempt lets the adapter repair the route. */
    function pingDevice() {
        return device
            .ping()
            .catch(() => device.ping(false))
            .then(
                () => true,
                () => false,
            );
    }

    function listReportedBindings(payload) {
        return bindings.filter(({ decodeValue, property }) => decodeValue && (payload[property] ?? null) !== null);
    }

    function decodePayload(payload) {
        return listReportedBindings(payload).flatMap((binding) =>
            createReports(binding, binding.decodeValue(payload[binding.property], state)),
        );
    }

    function answerArmRequest({ action, action_transaction: transaction }) {
        const keypad = bindings.find(({ capability }) => capability === 'keypad');
        if (keypad && Object.hasOwn(ARM_MODES, action)) {
            const isAccepted = listener.onArmRequest(address, keypad.key, ARM_MODES[action]);
            session
                .setProperty(keypad, { mode: isAccepted ? action : 'invalid_code', transaction })
                .then(() => isAccepted && session.setProperty(keypad, { mode: action }))
                .catch(logFailure);
        }
    }

    function handlePayload(payload) {
        listReportedBindings(payload).forEach(({ property }) => (storedState[property] = state[property]));
        reportValues(decodePayload(payload));
        answerArmRequest(payload);
    }

    /** Skips an attribute that the device lacks, and ends when the device does not answer. */
    async function readBindings(selectedBindings) {
        for (const binding of selectedBindings.filter(({ isGettable }) => isGettable && !isStopped)) {
            try {
                await session.readProperty(binding);
            } catch (error) {
                logFailure(error);
                if (!(error instanceof Zcl.StatusError)) {
                    return;
                }
            }
        }
    }

    function refreshValues() {
        if (isReachable) {
            enqueueRefresh(() => readBindings(bindings));
        }
    }

    /** Sets up bindings and reporting. After a failure, it is retried when the device is next heard from. */
    async function configureDevice() {
        if (device.meta.configuredVersion === definition.version || clock.getMonotonicMs() < nextConfigureMs) {
            return;
        }
        nextConfigureMs = clock.getMonotonicMs() + CONFIGURE_RETRY_INTERVAL_MS;
        try {
            await definition.configure?.(device, coordinatorEndpoint, definition);
            device.meta.configuredVersion = definition.version;
        } catch (error) {
            logger.warn({ address, reason: error.message }, 'Zigbee configuration failed and will be retried');
        }
        if (hasCapability('onOff')) {
            await probeTimedOff(device);
        }
        await readBindings(bindings);
        if (!hasCapability('button')) {
            await session.readZoneStatus().catch(logFailure);
        }
        if (!isStopped) {
            device.save();
        }
        publishNode();
    }

    async function writeValue(write) {
        const binding = requireWritableBinding(bindings, write);
        try {
            await writer.writeValue(binding, write);
        } catch (error) {
            if (error instanceof IngleError) {
                throw error;
            }
            if (isSleepy) {
                throw new IngleError('DEVICE_ASLEEP', `${address} did not receive ${binding.property}`);
            }
            availability.checkNode();
            throw error;
        }
        readBackValue(binding, write.value);
    }

    /** Many devices do not report a change that they were told to make. */
    function readBackValue(binding, value) {
        // A bolt that is still moving reads as jammed.
        if (binding.capability === 'lock' && state.lock_state !== (value ? 'locked' : 'unlocked')) {
            clock.startTimer(LOCK_TRAVEL_DURATION_MS, () => readBindings([binding]));
            return;
        }
        // A level also switches a light on or off.
        const isAffected = (other) =>
            other === binding ||
            (binding.capability === 'level' && other.key === binding.key && other.capability === 'onOff');
        readBindings(bindings.filter(isAffected));
    }

    return {
        writeValue,
        emitEvent: (type) => session.emitEvent(type).catch(logFailure),
        // A converter's error may quote the frame, and with it a keypad's PIN.
        handleMessage: (message) =>
            session
                .convertMessage(message)
                .catch(() => logger.warn({ address, cluster: message.cluster }, 'Zigbee converter failed')),
        refreshValues,
        getState: () => ({
            online: availability.isOnline(),
            values: [
                ...bindings.flatMap((binding) => createReports(binding, binding.initialValues)),
                ...decodePayload(state),
            ],
        }),

        handleActivity() {
            availability.markSeen();
            listener.onAwake(address);
            configureDevice().catch(logFailure);
        },

        /** A node that has just joined is listed as ready only once configured, so that the owner keeps it awake. */
        async start({ hasJustJoined }) {
            await session.emitEvent('start').catch(logFailure);
            if (hasJustJoined) {
                await session.emitEvent('deviceInterview', { status: 'successful' }).catch(logFailure);
                await configureDevice();
            }
            publishNode();
            availability.start(Date.now() - (device.lastSeen ?? 0));
        },

        async stop() {
            isStopped = true;
            availability.stop();
            writer.stop();
            await session.emitEvent('stop', { ieeeAddr: address }).catch(logFailure);
        },
    };
}
