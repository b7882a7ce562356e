import { HOURLY_SERIES } from '@ingle/domain/add-ons/hourlySeries';
import { createIdKey } from '@ingle/domain/add-ons/idMapping';
import { createPayload, filterHomeData, MAX_PAYLOAD_BYTES } from '@ingle/domain/add-ons/payload';
import { isResourceGranted } from '@ingle/domain/add-ons/scopes';
import { DAY_MS, HOUR_MS } from '@ingle/domain/durations';
import { hasCapability } from '@ingle/domain/resources';
import { formatLocalDateTime, getHourlySeries, listChanges } from './resourceHistory.js';

// Room for what `createPayload` adds: its own fields, and aliases that are longer than the ids.
const ENVELOPE_BYTES = 256;
const ALIAS_BYTES_PER_RESOURCE = 48;

/** Resolves in a later turn of the event loop, so that commands run between the history queries of two resources. */
function yieldToEventLoop({ clock }) {
    return new Promise((resolve) => clock.startTimer(0, resolve));
}

export function listGrantedResources({ registry }, scopes) {
    return registry.listResources().filter((resource) => isResourceGranted(resource, scopes));
}

/** Orders `resources` by the first of `seriesNames` that each has. Those with none come last. */
function sortBySeries(resources, seriesNames) {
    function getRank(resource) {
        const index = seriesNames.findIndex((name) => hasCapability(resource, HOURLY_SERIES[name].capability));
        return index === -1 ? seriesNames.length : index;
    }
    return resources.sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Returns the state and the requested `history` within `grantedScopes`, allowlisted but under real ids.
 * A resource that would take the payload past its size limit is left out and counted; earlier series come first.
 */
export async function collectHomeData(context, { grantedScopes: scopes, history: request }) {
    const nowMs = context.clock.getWallTimeMs();
    const toMs = context.history.getStartOfHour(nowMs);
    const fromMs = toMs - request.dayCount * DAY_MS;
    const hours = Array.from({ length: request.dayCount * 24 }, (_, index) =>
        formatLocalDateTime(fromMs + index * HOUR_MS, context.settings.getTimeZone()),
    );

    function readResource(resource) {
        const hourlyQuery = { scopes, seriesNames: request.hourly, range: { fromMs, toMs } };
        const changeQuery = { scopes, isManualOnly: request.changes === 'manual', range: { fromMs, toMs: nowMs + 1 } };
        const hourly = getHourlySeries(context, resource, hourlyQuery);
        const changes = request.changes === 'none' ? [] : listChanges(context, resource, changeQuery);
        return filterHomeData({ resources: [{ ...resource, hourly, changes }] }, scopes).resources;
    }

    const homeData = { hours, resources: [], omittedResourceCount: 0 };
    let remainingBytes = MAX_PAYLOAD_BYTES - ENVELOPE_BYTES - JSON.stringify(hours).length;
    for (const resource of sortBySeries(listGrantedResources(context, scopes), request.hourly)) {
        await yieldToEventLoop(context);
        const resources = readResource(resource);
        const byteCount = JSON.stringify(resources).length + ALIAS_BYTES_PER_RESOURCE;
        if (byteCount <= remainingBytes) {
            remainingBytes -= byteCount;
            homeData.resources.push(...resources);
        } else {
            homeData.omittedResourceCount += 1;
        }
    }
    return homeData;
}

/** Returns the payload of `homeData` under aliases that belong to no installation. */
export function createPreviewPayload({ getRandomBytes }, homeData, grantedScopes) {
    return createPayload(homeData, { grantedScopes, idKey: createIdKey(getRandomBytes) });
}
