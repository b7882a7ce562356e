import { attributeReferenceSchema } from '@ingle/domain/actions';
import { getAttributeDefinition, resolveAttribute } from '@ingle/domain/capabilities';
import { DAY_MS, HOUR_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { addLocalDays, getLocalTime, getStartOfLocalDay } from '@ingle/domain/localTime';
import { getSum, roundToStep } from '@ingle/domain/numbers';
import { getResourceAttribute } from '@ingle/domain/resources';
import * as z from 'zod';
import { compareRows, createPage, pageRequestSchema } from '../storage/rowOrder.js';
import { getVisibleCause, isOwnCause } from './causes.js';
import { AVAILABILITY_SERIES, CONSUMPTION_SERIES, listSeries } from './history.js';

export const DAY_COUNTS_BY_PERIOD = { day: 1, week: 7, month: 30 };
export const periodSchema = z.enum(Object.keys(DAY_COUNTS_BY_PERIOD));

const OWN_ACTION_SEARCH_ROW_COUNT = 5000;
const ENERGY_STEP_KWH = 0.001;

/** Measurements would bury the actions in a list, so they are listed only for a resource that has nothing else. */
function listHistorySeries(resource) {
    const series = listSeries(resource).filter(
        ({ capability, attribute }) => capability !== 'battery' && attribute !== 'type',
    );
    const eventSeries = series.filter(({ capability, attribute }) => {
        const { type, isWritable } = getAttributeDefinition(capability, attribute);
        return type !== 'number' || isWritable;
    });
    return [...(eventSeries.length > 0 ? eventSeries : series), { resourceId: resource.id, ...AVAILABILITY_SERIES }];
}

/** Returns the bucket starts of a period that ends with today: its hours for a day, else its local days. */
function listBucketStarts(period, nowMs, timeZone) {
    const today = getLocalTime(nowMs, timeZone).localDate;
    const getDayStart = (dayOffset) => getStartOfLocalDay(addLocalDays(today, dayOffset), timeZone);
    if (period === 'day') {
        const [startMs, endMs] = [getDayStart(0), getDayStart(1)];
        return Array.from({ length: Math.ceil((endMs - startMs) / HOUR_MS) }, (_, index) => startMs + index * HOUR_MS);
    }
    const dayCount = DAY_COUNTS_BY_PERIOD[period];
    return Array.from({ length: dayCount }, (_, index) => getDayStart(index + 1 - dayCount));
}

/** Serves the history list, sensor charts and energy charts. */
export function createHistoryFeature(context) {
    const { storage, history, settings, clock } = context;

    function getHistory({ resourceId, cursor, limit }, viewer) {
        const resource = viewer.requireResource(resourceId, 'view');
        const rowCount = viewer.hasFullAccess ? limit + 1 : OWN_ACTION_SEARCH_ROW_COUNT;
        const rows = listHistorySeries(resource).flatMap(({ capability, attribute }) =>
            storage
                .queryReadings({ resourceId, capability, attribute, cursor, limit: rowCount })
                .filter(({ cause }) => viewer.hasFullAccess || isOwnCause(cause, viewer))
                .map((row) => ({ ...row, capability, attribute, cause: getVisibleCause(context, row.cause, viewer) })),
        );
        return createPage(rows.sort(compareRows).reverse(), limit);
    }

    function getSeries({ period, ...reference }, viewer) {
        const series = { ...reference, attribute: resolveAttribute(reference) };
        const resource = viewer.requireResource(series.resourceId, 'view');
        if (getResourceAttribute(resource, series.capability, series.attribute)?.type !== 'number') {
            throw new IngleError('UNSUPPORTED_ATTRIBUTE', `${series.capability}.${series.attribute} is not numeric`);
        }
        const toMs = clock.getWallTimeMs() + 1;
        const fromMs = toMs - DAY_COUNTS_BY_PERIOD[period] * DAY_MS;
        const endMs = resource.online ? toMs : Math.min(toMs, (resource.lastSeen ?? 0) + 1);
        const points = history.getChartPoints(series, fromMs, toMs).filter(({ at }) => at >= fromMs && at < endMs);
        return { fromMs, toMs, points };
    }

    function getEnergy({ resourceIds, period }) {
        const nowMs = clock.getWallTimeMs();
        const timeZone = settings.getTimeZone();
        const buckets = listBucketStarts(period, nowMs, timeZone).map((at) => ({ at, kwh: 0 }));
        for (const resourceId of new Set(resourceIds)) {
            for (const hour of history.getHourlyAggregates(
                { resourceId, ...CONSUMPTION_SERIES },
                buckets[0].at,
                nowMs + 1,
            )) {
                (buckets.findLast(({ at }) => at <= hour.at) ?? buckets[0]).kwh += hour.sum;
            }
        }
        return {
            timeZone,
            totalKwh: roundToStep(getSum(buckets.map(({ kwh }) => kwh)), ENERGY_STEP_KWH),
            currentIndex: buckets.findLastIndex(({ at }) => at <= nowMs),
            buckets: buckets.map(({ at, kwh }) => ({ at, kwh: roundToStep(kwh, ENERGY_STEP_KWH) })),
        };
    }

    return {
        requestHandlers: {
            getHistory: {
                audience: 'member',
                schema: pageRequestSchema.extend({ resourceId: idSchema }),
                handleRequest: getHistory,
            },
            getSeries: {
                audience: 'fullAccess',
                schema: attributeReferenceSchema.extend({ period: periodSchema }),
                handleRequest: getSeries,
            },
            getEnergy: {
                audience: 'fullAccess',
                schema: z.object({ resourceIds: z.array(idSchema).max(500), period: periodSchema }),
                handleRequest: getEnergy,
            },
        },
    };
}
