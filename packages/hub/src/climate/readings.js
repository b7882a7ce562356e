import { listUsableSources } from '@ingle/domain/climate/room';
import { DAY_MS } from '@ingle/domain/durations';
import { getMean } from '@ingle/domain/numbers';
import { getValue } from '@ingle/domain/resources';
import { getOverlapMs, listRuns } from './runHistory.js';

/** Returns a function that gathers the `readings` of `decideThermostat` from the hub's live state. */
export function createReadingsCollector(context, thermostat, thermostatsById) {
    const { clock, registry } = context;
    const { record, resource } = thermostat;
    const anchorsByKey = new Map();

    /** Returns a past timestamp as the wall clock would give it now, so that its age survives a clock step. */
    function correctTimestamp(key, timestampMs, nowMs) {
        const monotonicMs = clock.getMonotonicMs();
        if (anchorsByKey.get(key)?.timestampMs !== timestampMs) {
            anchorsByKey.set(key, { timestampMs, monotonicMs: monotonicMs - Math.max(nowMs - timestampMs, 0) });
        }
        return nowMs - Math.round(monotonicMs - anchorsByKey.get(key).monotonicMs);
    }

    function readSensor(sensor, nowMs) {
        const temperatureC = getValue(sensor, 'temperature');
        return {
            temperatureC,
            humidityPercent: getValue(sensor, 'humidity'),
            isOnline: sensor.online && temperatureC !== undefined,
            lastSeenAt: correctTimestamp(`seen/${sensor.id}`, sensor.lastSeen ?? 0, nowMs),
        };
    }

    function readDemandSource({ id, online, lastSeen, kind }, nowMs) {
        const lastSeenAt = kind === 'virtual' ? nowMs : correctTimestamp(`seen/${id}`, lastSeen ?? 0, nowMs);
        return { id, isOnline: online, lastSeenAt, ...thermostatsById.get(id)?.heatDemand };
    }

    function getHumidityPercent(usableSensors) {
        const percents = usableSensors.flatMap(({ humidityPercent }) => humidityPercent ?? []);
        return percents.length > 0 ? Math.round(getMean(percents)) : (getValue(resource, 'humidity') ?? null);
    }

    function getRecentDuty(nowMs) {
        const range = { startMs: nowMs - DAY_MS, endMs: nowMs };
        return getOverlapMs(listRuns(context, record.id, range).heating, range) / DAY_MS;
    }

    return function collectReadings(nowMs) {
        const { temperatureSensorIds, windowContactIds, demandThermostatIds } = record.settings;
        const isVirtual = record.type !== 'device';
        const sensors = temperatureSensorIds.map((id) => readSensor(registry.getResource(id), nowMs));
        const demandSources = demandThermostatIds.map((id) => readDemandSource(registry.getResource(id), nowMs));
        const usableSources = listUsableSources([...sensors, ...demandSources], nowMs);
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
            isMissingSource: usableSources.length < sensors.length + demandSources.length,
            isOnline: resource.online,
            humidityPercent: getHumidityPercent(usableSources),
            deviceTemperatureC: isVirtual || !resource.online ? null : (getValue(resource, 'temperature') ?? null),
            operatingState: getValue(resource, 'thermostat', 'operatingState'),
            outputs: isVirtual ? thermostat.equipment.readOutputs(nowMs) : {},
            recentDuty: isFallbackStarting ? getRecentDuty(nowMs) : null,
        };
    };
}
