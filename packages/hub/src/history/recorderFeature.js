import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import { hasAttribute } from '@ingle/domain/resources';
import { DEVICE_CAUSE } from '../devices/registry.js';
import { trackMeterPower, trackMeterTotal } from './consumption.js';
import { AVAILABILITY_SERIES, CONSUMPTION_SERIES } from './history.js';

export const READING_RETENTION_MS = 30 * DAY_MS;
const AGGREGATE_RETENTION_MS = 730 * DAY_MS;
const FIRST_MAINTENANCE_DELAY_MS = MINUTE_MS;

/** Records every change as a reading, and once an hour aggregates and expires them. */
export function createRecorderFeature({ storage, history, clock, events }) {
    const metersById = new Map(storage.listDocuments('meters').map(({ id, meter }) => [id, meter]));
    const offlineIds = new Set(storage.listDocuments('offlineResources').map(({ id }) => id));
    const [retention = { id: 'retention', untilMs: null }] = storage.listDocuments('retentionProgress');
    let cancelMaintenance;

    function recordReading({ id }, { capability, attribute }, value, cause) {
        // Features may attach working data to a cause; only its identity is history.
        const storedCause = cause === DEVICE_CAUSE ? cause : { type: cause.type, ...(cause.id && { id: cause.id }) };
        storage.appendReading({
            resourceId: id,
            capability,
            attribute,
            value,
            at: clock.getWallTimeMs(),
            cause: storedCause,
        });
    }

    function recordConsumption({ resource, attribute, value }) {
        const hasTotal = hasAttribute(resource, 'meter', 'energyKwh');
        if (hasTotal && attribute !== 'energyKwh') {
            return;
        }
        const trackMeter = hasTotal ? trackMeterTotal : trackMeterPower;
        const { consumedKwh, meter } = trackMeter(metersById.get(resource.id), value, clock.getWallTimeMs());
        metersById.set(resource.id, meter);
        storage.putDeferredDocument('meters', { id: resource.id, meter });
        if (consumedKwh > 0) {
            recordReading(resource, CONSUMPTION_SERIES, consumedKwh, DEVICE_CAUSE);
        }
    }

    /** Coming online is recorded only after a recorded outage, not after every start of the hub. */
    function recordAvailability(resource) {
        if (!resource.online) {
            offlineIds.add(resource.id);
            storage.putDeferredDocument('offlineResources', { id: resource.id });
            recordReading(resource, AVAILABILITY_SERIES, false, DEVICE_CAUSE);
        } else if (offlineIds.delete(resource.id)) {
            storage.deleteDocument('offlineResources', resource.id);
            recordReading(resource, AVAILABILITY_SERIES, true, DEVICE_CAUSE);
        }
    }

    function recordUpdate({ values, availability }) {
        availability.forEach(recordAvailability);
        for (const change of values) {
            if (change.isChanged) {
                recordReading(change.resource, change, change.value, change.cause);
            }
            if (change.capability === 'meter') {
                recordConsumption(change);
            }
        }
    }

    function deleteResourceHistory({ id }) {
        metersById.delete(id);
        offlineIds.delete(id);
        storage.deleteDocument('meters', id);
        storage.deleteDocument('offlineResources', id);
        clock.startTimer(0, () => storage.deleteSubjectRows(id));
    }

    function deleteExpiredRows() {
        // Expiry advances at most a day per run, so a clock that is briefly years ahead erases almost nothing.
        const nowMs = clock.getWallTimeMs();
        retention.untilMs = Math.min(nowMs, (retention.untilMs ?? nowMs) + DAY_MS);
        storage.putDeferredDocument('retentionProgress', retention);
        storage.deleteExpiredRows({
            readingsBeforeMs: retention.untilMs - READING_RETENTION_MS,
            logEntriesBeforeMs: retention.untilMs - READING_RETENTION_MS,
            aggregatesBeforeMs: retention.untilMs - AGGREGATE_RETENTION_MS,
        });
    }

    function runMaintenance() {
        cancelMaintenance?.();
        cancelMaintenance = clock.startWallTimer(history.aggregateCompletedHours(), runMaintenance);
        deleteExpiredRows();
    }

    events.on('stateChanged', recordUpdate);
    events.on('resourceRemoved', deleteResourceHistory);
    events.on('clockStepped', ({ stepMs }) => stepMs < 0 && clock.startTimer(0, runMaintenance));

    return {
        start() {
            cancelMaintenance = clock.startTimer(FIRST_MAINTENANCE_DELAY_MS, runMaintenance);
        },
    };
}
