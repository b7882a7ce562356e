import { listUsableSources } from '@ingle/domain/climate/room';
import { DAY_MS } from '@ingle/domain/durations';
import { getMean } from '@ingle/domain/numbers';
import { getValue } from '@ingle/domain/resources';
import { getOverlapMs, listRuns } from './runHistory.js';

/** Gathers the `readings` of `decideThermostat` from the hub's live state. */
export function createReadingsCollector(context, thermostat, thermostatsById) {
    const { clock, registry } = context;
    const { record, resource } = thermostat;
    const anchorsByKey = new Map();
    let isMissingSource = false;

    /** Returns a past timestamp as the wall clock would give it now, so that its age survives a clock step. */
    function correctTimestamp(key, timestampMs, nowMs) {
        const monotonicMs = clock.getMonotonicMs();
        if (anchorsByKey.get(key)?.timestampMs !== timestampMs) {
            anchorsByKey.set(key, { timestampMs, monotonicMs: monotonicMs - Math.max(nowMs - timestampMs, 0) });
        }
        return nowMs - Math.round(monotonicMs - anchorsByKey.get(key).monotonicMs);
    }

    const getLastSeenAt = ({ id, lastSeen }, nowMs) => correctTimestamp(`seen/${id}`, lastSeen ?? 0, nowMs);

    function readSensor(sensor, nowMs) {
        const temperatureC = getValue(sensor, 'temperature');
        return {
            temperatureC,
            humidityPercent: getValue(sensor, 'humidity'),
            isOnline: sensor.online && temperatureC !== undefined,
            lastSeenAt: getLastSeenAt(sensor, nowMs),
        };
    }

    function readDemandSource(source, nowMs) {
        const lastSeenAt = source.kind === 'virtual' ? nowMs : getLastSeenAt(source, nowMs);
        return { id: source.id, isOnline: source.online, lastSeenAt, ...thermostatsById.get(source.id)?.heatDemand };
    }

    function getHumidityPercent(usableSensors) {
        const percents = usableSensors.flatMap(({ humidityPercent }) => humidityPercent ?? []);
        return percents.length > 0 ? Math.round(getMean(percents)) : (getValue(resource, 'humidity') ?? null);
    }

    /** Measures the 24 h before the last reading, so that a power cut since then does not lower the result. */
    function getRecentDuty(sources) {
        const endMs = Math.max(0, ...sources.map(({ lastSeenAt }) => lastSeenAt));
        const range = { startMs: endMs - DAY_MS, endMs };
        return getOverlapMs(listRuns(context, record.id, range).heating, range) / DAY_MS;
    }

    function collectReadings(nowMs) {
        const { temperatureSensorIds, windowContactIds, demandThermostatIds } = record.settings;
        const isVirtual = record.type !== 'device';
        const sensors = temperatureSensorIds.map((id) => readSensor(registry.getResource(id), nowMs));
        const demandSources = demandThermostatIds.map((id) => readDemandSource(registry.getResource(id), nowMs));
        const sources = [...sensors, ...demandSources];
        const usableSources = listUsableSources(sources, nowMs);
        isMissingSource = usableSources.length < sources.length;
        const isFallbackStarting = usableSources.length === 0 && record.memory.regulation.fallbackDuty === null;
        return {
            sensors,
            demandSources,
            openContacts: windowContactIds
                .map(registry.getResource)
                .filter((contact) => contact.online && getValue(contact, 'zone'))
                .map(({ id, changedAt }) => ({
                    id,
                    openedAt: correctTimestamp(`opened/${id}`, changedAt.zone, nowMs),
                })),
            isOnline: resource.online,
            humidityPercent: getHumidityPercent(usableSources),
            deviceTemperatureC: isVirtual || !resource.online ? null : (getValue(resource, 'temperature') ?? null),
            operatingState: getValue(resource, 'thermostat', 'operatingState'),
            outputs: isVirtual ? thermostat.equipment.readOutputs(nowMs) : {},
            recentDuty: isFallbackStarting ? getRecentDuty(sources) : null,
        };
    }

    /** Notes a report that changed nothing. Returns whether it matters, because its sensor may have been silent. */
    function recordRepeatedReport(source) {
        getLastSeenAt(source, clock.getWallTimeMs());
        return isMissingSource;
    }

    return { collectReadings, recordRepeatedReport };
}
