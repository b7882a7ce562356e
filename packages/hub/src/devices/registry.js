import { getAttributeDefinition, isValidValue, resolveAttribute } from '@ingle/domain/capabilities';
import { hasAttribute } from '@ingle/domain/resources';
import { createDeviceIndex } from './deviceIndex.js';

export const DEVICE_CAUSE = Object.freeze({ type: 'device' });

/**
 * The devices and their live state. Each update is applied whole and then announced by one `stateChanged` event:
 * `{ values: [{ resource, capability, attribute, value, previousValue, isChanged, cause }], availability: [resource] }`,
 * where `availability` lists the resources that went online or offline. An update that a listener causes waits
 * until every listener has seen the current one, so all listeners read the same state.
 */
export function createRegistry({ storage, events, clock, logger, pendingCommands }) {
    const { saveResourceState, ...deviceIndex } = createDeviceIndex({ storage, events });
    const reportInterceptors = [];
    const queuedUpdates = [];
    let isUpdating = false;

    function runUpdate(applyUpdate) {
        queuedUpdates.push(applyUpdate);
        if (isUpdating) {
            return;
        }
        isUpdating = true;
        try {
            while (queuedUpdates.length > 0) {
                const update = { values: [], availability: [] };
                queuedUpdates.shift()(update);
                if (update.values.length > 0 || update.availability.length > 0) {
                    events.emit('stateChanged', update);
                }
            }
        } finally {
            isUpdating = false;
        }
    }

    /** Returns the report with its resource and attribute resolved, or null if it is invalid. */
    function parseReport(report) {
        const { resourceId, capability, value } = report;
        const attribute = resolveAttribute(report);
        const resource = deviceIndex.getResource(resourceId);
        const isDeclared = resource !== undefined && hasAttribute(resource, capability, attribute);
        if (!isDeclared || !isValidValue(getAttributeDefinition(capability, attribute), value)) {
            logger.debug({ resourceId, capability, attribute }, 'Ignored an invalid report');
            return null;
        }
        return { resource, capability, attribute, value };
    }

    function setValue(update, { resource, capability, attribute, value }, cause, nowMs) {
        resource.state[capability] ??= {};
        const previousValue = resource.state[capability][attribute];
        const isChanged = value !== previousValue || getAttributeDefinition(capability, attribute).isEvent === true;
        if (isChanged) {
            resource.state[capability][attribute] = value;
            resource.changedAt[capability] = nowMs;
            resource.updatedAt = nowMs;
        }
        update.values.push({ resource, capability, attribute, value, previousValue, isChanged, cause });
    }

    function setAvailability(update, deviceId, online, seenAtMs) {
        for (const resource of deviceIndex.listDeviceResources(deviceId)) {
            if (resource.online !== online) {
                resource.online = online;
                update.availability.push(resource);
            }
            resource.lastSeen = seenAtMs ?? resource.lastSeen;
            saveResourceState(resource);
        }
    }

    function applyReports(update, rawReports) {
        const nowMs = clock.getWallTimeMs();
        const reports = rawReports.map(parseReport).filter(Boolean);
        const causesByResourceId = pendingCommands.settleCommands(reports);
        for (const report of reports) {
            const cause = causesByResourceId.get(report.resource.id) ?? DEVICE_CAUSE;
            if (!reportInterceptors.some((interceptReport) => interceptReport(report, cause))) {
                setValue(update, report, cause, nowMs);
            }
            setAvailability(update, report.resource.deviceId, true, nowMs);
        }
    }

    function publishValues(update, values, cause) {
        for (const report of values.map(parseReport).filter(Boolean)) {
            setValue(update, report, cause, clock.getWallTimeMs());
            saveResourceState(report.resource);
        }
    }

    return {
        ...deviceIndex,

        /** Applies `[{ resourceId, capability, attribute?, value }]` from devices, which also brings them online. */
        applyReports: (reports) => runUpdate((update) => applyReports(update, reports)),

        /** Sets values that the hub computes. They confirm no command and say nothing about availability. */
        publishValues: (values, cause) => runUpdate((update) => publishValues(update, values, cause)),

        /** `seenAtMs` is when the device was last heard from, if that is later than its last report. */
        setDeviceOnline: (deviceId, online, seenAtMs) =>
            runUpdate((update) => setAvailability(update, deviceId, online, seenAtMs)),

        /** Runs `callback` and holds back the updates that it causes until it returns. */
        batchUpdates: (callback) => runUpdate(() => callback()),

        /** `interceptReport({ resource, capability, attribute, value }, cause)` returns true to keep it out of the state. */
        addReportInterceptor: (interceptReport) => reportInterceptors.push(interceptReport),
    };
}
