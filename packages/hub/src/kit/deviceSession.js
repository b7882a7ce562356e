import { describeSchemaError, IngleError } from '@ingle/domain/errors';
import { reportsEventSchema } from '@ingle/domain/kit/messages';
import isEqual from 'fast-deep-equal';

/** Returns the fields of a stored device that follow from its description. */
export function getDescribedFields(description) {
    const { manufacturer, model, resources } = description;
    return { description, manufacturer, model, resources };
}

/**
 * Connects to a stored device at `address`. The returned session changes nothing in the hub until `subscribe()`,
 * which stores a changed address or description and then applies the device's reports.
 * `onClose(error)` must close the session: it is also called for an event that `reportLimiter` refuses.
 */
export async function openDeviceSession(context, { connector, reportLimiter, deviceId, address, onClose }) {
    const { registry, devices, logger } = context;
    let resourcesByKey = new Map();

    /** The registry checks each value. It would also accept the attributes that the hub adds, such as a preset. */
    function applyEvent(event) {
        if (!reportLimiter.admitEvent(event)) {
            onClose(new IngleError('REPORT_RATE_EXCEEDED', `deviceId=${deviceId} exceeded the report rate limit`));
            return;
        }
        const { data, error } = reportsEventSchema.safeParse(event);
        if (error) {
            logger.debug({ deviceId, issue: describeSchemaError(error) }, 'Ignored an invalid kit event');
            return;
        }
        const reports = [];
        for (const { key, capability, attribute, value } of data.reports) {
            const resource = resourcesByKey.get(key);
            if (resource?.constraints[capability]?.[attribute]) {
                reports.push({ resourceId: resource.id, capability, attribute, value });
            }
        }
        registry.applyReports(reports);
    }

    const { publicKey } = registry.getDevice(deviceId);
    const { client, description } = await connector.openSession({ address, publicKey, onEvent: applyEvent, onClose });

    async function subscribeToReports() {
        const device = registry.getDevice(deviceId);
        if (!isEqual([address, description], [device.address, device.description])) {
            devices.updateDevice(deviceId, { address, ...getDescribedFields(description) });
        }
        resourcesByKey = new Map(registry.getDevice(deviceId).resources.map((entry) => [entry.key, entry]));
        await client.sendRequest('subscribe');
    }

    return { subscribe: subscribeToReports, sendRequest: client.sendRequest, close: client.close };
}
