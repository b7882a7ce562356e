import { HOUR_MS, SECOND_MS, WEEK_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { CommandClasses, SecurityClass } from '@zwave-js/core';
import { CentralSceneKeys, NodeStatus, SetValueStatus, WakeUpCCValues } from 'zwave-js';
import { BATTERY_TIMEOUT_MS, createAvailabilityMonitor, MAINS_TIMEOUT_MS } from '../availabilityMonitor.js';
import { createReports, describeResources, requireWritableBinding } from '../bindings.js';
import { decodeNotification } from './notificationEvents.js';
import { createZwaveBindings, isSameValueId } from './zwaveBindings.js';

const ENTRY_CONTROL_DEVICE_CLASS = 0x40;
const ACCEPTED_STATUSES = [SetValueStatus.Success, SetValueStatus.SuccessUnsupervised, SetValueStatus.Working];

/** A lock that joined without security hides its lock command classes, so its device class is checked too. */
function isInsecureLock(node) {
    const isLock =
        node.deviceClass?.generic.key === ENTRY_CONTROL_DEVICE_CLASS ||
        node.supportsCC(CommandClasses['Door Lock']) ||
        node.supportsCC(CommandClasses.Lock);
    return isLock && node.getHighestSecurityClass() === SecurityClass.None;
}

/** A sleeping node may miss one wake-up. One that wakes rarely or never, such as a remote, is never offline. */
function getSilenceTimeoutMs(node) {
    if (!node.canSleep) {
        return node.isFrequentListening ? BATTERY_TIMEOUT_MS : MAINS_TIMEOUT_MS;
    }
    const intervalMs = (node.getValue(WakeUpCCValues.wakeUpInterval.id) ?? 0) * SECOND_MS;
    return intervalMs > 0 && intervalMs <= WEEK_MS ? 2 * intervalMs + HOUR_MS : Infinity;
}

/** Follows one zwave-js node: its interview, reports, writes and availability. Only a new one has `inclusionResult`. */
export function watchZwaveNode({ node, address, inclusionResult, listener, clock, logger }) {
    const logFailure = (error) => logger.debug({ address, reason: error.message }, 'Z-Wave request failed');
    const reportValues = (binding, values) => listener.onValues(address, createReports(binding, values));
    let bindings = [];
    let availability = null;
    let isKeyHeld = false;
    let hasFreshValues = inclusionResult !== undefined;

    function publishNode(status) {
        listener.onNodeUpdated({
            address,
            status:
                inclusionResult?.lowSecurity || node.failedS2Bootstrapping || isInsecureLock(node)
                    ? 'insecure'
                    : status,
            manufacturer: node.deviceConfig?.manufacturer,
            model: node.deviceConfig?.label,
            isSleepy: node.canSleep === true,
            resources: describeResources(bindings),
        });
    }

    function updateBindings() {
        if (node.ready) {
            bindings = createZwaveBindings(node);
            publishNode('ready');
        }
    }

    async function pollBindings(selectedBindings) {
        for (const valueId of new Set(selectedBindings.flatMap(({ pollValueIds = [] }) => pollValueIds))) {
            await node.pollValue(valueId).catch(logFailure);
        }
    }

    function refreshValues() {
        if (!node.canSleep && !hasFreshValues) {
            pollBindings(bindings);
        }
        hasFreshValues = false;
    }

    function startAvailabilityMonitor() {
        availability?.stop();
        availability = createAvailabilityMonitor({
            clock,
            timeoutMs: getSilenceTimeoutMs(node),
            pingNode: node.canSleep ? undefined : () => node.ping().catch(() => false),
            onAvailability: (online, seenAtMs) => listener.onAvailability(address, online, seenAtMs),
            onReconnect: refreshValues,
        });
        availability.start(node.status === NodeStatus.Dead ? Infinity : Date.now() - (node.lastSeen ?? 0));
    }

    function handleReady() {
        updateBindings();
        startAvailabilityMonitor();
    }

    /** One lost frame marks a node dead, so it gets a second ping. A node that is dead at the start is never ready. */
    function handleDead() {
        if (!availability) {
            publishNode('interviewFailed');
            startAvailabilityMonitor();
        } else if (availability.isOnline()) {
            availability.checkNode();
        }
    }

    function decodeValue(binding) {
        const rawValue = binding.valueId && node.getValue(binding.valueId);
        return (rawValue ?? null) === null
            ? binding.initialValues
            : binding.decodeValue(rawValue, node.getValueMetadata(binding.valueId));
    }

    function handleValue(valueId, rawValue) {
        if ((rawValue ?? null) === null) {
            return;
        }
        const metadata = node.getValueMetadata(valueId);
        const reports = bindings
            .filter((binding) => binding.valueId && isSameValueId(binding.valueId, valueId))
            .flatMap((binding) => createReports(binding, binding.decodeValue(rawValue, metadata)));
        listener.onValues(address, reports);
        availability?.markSeen();
    }

    /** A scene event has no `endpoint`, and a held key repeats it every 200 ms. */
    function handleSceneEvent({ value, ...valueId }) {
        const isRepeat = isKeyHeld && value === CentralSceneKeys.KeyHeldDown;
        isKeyHeld = value === CentralSceneKeys.KeyHeldDown;
        if (!isRepeat) {
            handleValue({ ...valueId, endpoint: 0 }, value);
        }
    }

    function handleNotification(endpoint, commandClass, details) {
        const { capability, values } = decodeNotification(commandClass, details) ?? {};
        const binding = bindings.find((other) => other.capability === capability);
        if (binding && capability === 'keypad') {
            listener.onArmRequest(address, binding.key, values.armMode);
        } else if (binding) {
            reportValues(binding, values);
        }
        availability?.markSeen();
    }

    async function writeValue(write) {
        const binding = requireWritableBinding(bindings, write);
        // Entry Control has no command for the arm mode, so the hub alone holds it.
        if (binding.capability === 'keypad') {
            reportValues(binding, { armMode: write.value });
            return;
        }
        // zwave-js would keep every write until the node wakes; the hub's queue keeps only the last.
        if (node.canSleep && node.status !== NodeStatus.Awake) {
            throw new IngleError('DEVICE_ASLEEP', `address=${address} is asleep`);
        }
        const rawValue = binding.encodeValue(write.value, node.getValueMetadata(binding.valueId));
        const { status } = await node.setValue(binding.targetValueId, rawValue);
        if (!ACCEPTED_STATUSES.includes(status)) {
            throw new IngleError('DEVICE_REFUSED', `address=${address} answered status=${SetValueStatus[status]}`);
        }
        // A supervision report confirms the value itself, except one such as "the last level".
        const isInexact = status === SetValueStatus.Success && node.getValue(binding.valueId) !== rawValue;
        if (status === SetValueStatus.SuccessUnsupervised || isInexact) {
            pollBindings([binding]);
        }
    }

    const handlersByEvent = {
        ready: handleReady,
        'interview failed': (_, { isFinal }) => isFinal && publishNode('interviewFailed'),
        // The scale of a setpoint decides its step.
        'metadata updated': (_, { commandClass }) =>
            commandClass === CommandClasses['Thermostat Setpoint'] && updateBindings(),
        'value added'(_, { newValue, ...valueId }) {
            updateBindings();
            handleValue(valueId, newValue);
        },
        'value updated': (_, { newValue, ...valueId }) => handleValue(valueId, newValue),
        'value notification': (_, event) => handleSceneEvent(event),
        notification: handleNotification,
        alive: () => availability?.markSeen(),
        dead: handleDead,
        'wake up'() {
            availability?.markSeen();
            listener.onAwake(address);
        },
    };

    Object.entries(handlersByEvent).forEach(([eventName, handler]) => node.on(eventName, handler));
    if (node.ready) {
        handleReady();
    } else {
        publishNode('interviewing');
    }

    return {
        writeValue,
        getState: () => ({
            online: availability.isOnline(),
            values: bindings.flatMap((binding) => createReports(binding, decodeValue(binding))),
        }),
        stop() {
            availability?.stop();
            Object.entries(handlersByEvent).forEach(([eventName, handler]) => node.off(eventName, handler));
        },
    };
}
