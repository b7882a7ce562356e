import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { IngleError } from '@ingle/domain/errors';

/**
 * A device that a test operates. `values` is its real state, by `capability.attribute`; the first is its main one.
 * `response` is how it treats a command: 'confirm', 'loseReport', 'ignore', 'refuse' or 'queue'.
 */
function createFakeDevice(getContext, ids, values) {
    const [mainPath] = Object.keys(values);

    function sendReports(paths) {
        const reports = paths.map((path) => {
            const [capability, attribute] = path.split('.');
            return { resourceId: ids.id, capability, attribute, value: values[path] };
        });
        if (device.isOnline) {
            device.reportedAt = getContext().clock.getMonotonicMs();
            getContext().registry.applyReports(reports);
        }
        return drainMicrotasks();
    }

    const device = {
        ...ids,
        values,
        isOnline: true,
        isSilent: false,
        response: 'confirm',
        /** Every command received, as `{ at, attribute, value, options }`. */
        commands: [],
        /** Every change of the main value, as `{ at, value, isCommanded }`, on the monotonic clock. */
        changes: [],
        getValue: (path = mainPath) => values[path],
        listWrites: () => device.commands.map(({ attribute, value }) => [attribute, value]),
        reportState: () => sendReports(Object.keys(values)),

        setValue(value, path = mainPath, isCommanded = false) {
            if (path === mainPath && value !== values[path]) {
                device.changes.push({ at: getContext().clock.getMonotonicMs(), value, isCommanded });
                device.onChange?.(device.changes.at(-1));
            }
            values[path] = value;
            return isCommanded && device.response === 'loseReport' ? undefined : sendReports([path]);
        },

        setOnline(isOnline) {
            device.isOnline = isOnline;
            if (!isOnline) {
                getContext().registry.setDeviceOnline(ids.deviceId, false);
            }
            return device.reportState();
        },

        handleCommand({ capability, attribute, value, options }) {
            device.commands.push({ at: getContext().clock.getMonotonicMs(), attribute, value, options });
            if (device.response === 'refuse') {
                throw new IngleError('DEVICE_REFUSED', `response=${device.response}`);
            }
            if (['confirm', 'loseReport'].includes(device.response)) {
                device.setValue(value, `${capability}.${attribute}`, true);
            }
            return device.response === 'queue' ? 'queued' : undefined;
        },
    };
    return device;
}

/** A driver whose devices keep their state while the hub restarts. */
export function createFakeDevices() {
    const devicesById = new Map();
    let context;

    function reportAllDevices() {
        [...devicesById.values()].filter(({ isSilent }) => !isSilent).forEach((device) => device.reportState());
    }

    return {
        reportAllDevices,

        createFeature(hubContext) {
            context = hubContext;
            const sendCommand = (command) => devicesById.get(command.device.id).handleCommand(command);
            return { start: reportAllDevices, drivers: { fake: { sendCommand } } };
        },

        async addDevice(name, constraints, values) {
            const { id, resources } = await context.devices.addDevice({
                kind: 'fake',
                name,
                resources: [{ category: 'sensor', constraints }],
            });
            const device = createFakeDevice(() => context, { id: resources[0].id, deviceId: id }, values);
            devicesById.set(id, device);
            await device.reportState();
            return device;
        },
    };
}
