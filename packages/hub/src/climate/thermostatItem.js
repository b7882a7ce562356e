import { clampSetpoints, listDirections } from '@ingle/domain/climate/setpoints';
import { resolveTarget } from '@ingle/domain/climate/target';
import { getMean } from '@ingle/domain/numbers';

const TYPICAL_SAMPLE_COUNT = 6;

/** A preheat would tell a member with a partial grant when the household comes home. */
function getVisibleReason({ registry }, { reason, operatingState }, viewer) {
    if (reason.code === 'preheat' && !viewer.hasFullAccess) {
        return { code: operatingState };
    }
    const isVisible = (resource) => viewer.getAccess(resource) !== 'none';
    const { resourceIds = [], ...fields } = reason;
    return {
        ...fields,
        resourceNames: resourceIds
            .map(registry.getResource)
            .filter(isVisible)
            .map(({ name }) => name),
    };
}

function getTypicalRecoveryMs({ requestedState, memory }) {
    const directions = listDirections(requestedState.mode);
    const samples = memory.learning.samples.filter(({ direction }) => directions.includes(direction));
    return samples.length > 0
        ? getMean(samples.slice(-TYPICAL_SAMPLE_COUNT).map(({ durationMs }) => durationMs))
        : null;
}

/** Returns the program, hold, vacation and settings, which only a member with full access may see. */
export function getConfigurationItem({ settings }, thermostat, viewer) {
    if (!thermostat?.status || !viewer.hasFullAccess) {
        return null;
    }
    const { record, traits, status } = thermostat;
    const { program, hold, vacation, resumption } = record.requestedState;
    const { source, endsAt } = status.target;
    const nextTarget = endsAt < Infinity ? resolveTarget(record.requestedState, endsAt, settings.getTimeZone()) : null;
    return {
        id: record.id,
        source,
        nextChange: nextTarget && { ...clampSetpoints(nextTarget, traits.ranges), at: endsAt },
        program,
        hold,
        vacation,
        resumption,
        typicalRecoveryMs: getTypicalRecoveryMs(record),
        settings: record.settings,
    };
}

/** Returns a thermostat as the app receives it. Its mode and setpoints are in the resource with the same id. */
export function getThermostatItem(context, thermostat, viewer) {
    if (!thermostat?.status || viewer.getAccess(thermostat.resource) === 'none') {
        return null;
    }
    const { id, type, requestedState } = thermostat.record;
    const { operatingState, roomTemperatureC, humidityPercent, writeStatus } = thermostat.status;
    return {
        id,
        type,
        operatingState,
        roomTemperatureC,
        humidityPercent,
        writeStatus,
        reason: getVisibleReason(context, thermostat.status, viewer),
        presets: requestedState.presets,
        offAt: requestedState.offAt,
    };
}
