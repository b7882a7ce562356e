import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { getVisibleCause } from '../history/causes.js';
import { periodSchema } from '../history/historyFeature.js';
import { createPage, pageRequestSchema } from '../storage/rowOrder.js';
import { CHANGE_LOG_NAME } from './changeLog.js';
import { getThermostatChart } from './chart.js';
import { requireThermostat } from './requireThermostat.js';

export function createHistoryRequests(context, index) {
    function getThermostatLog({ resourceId, cursor, limit }, viewer) {
        requireThermostat(index, viewer, resourceId, 'view');
        const entries = context.storage
            .queryLog({ logName: CHANGE_LOG_NAME, subjectId: resourceId, cursor, limit: limit + 1 })
            .map((entry) => ({ ...entry, cause: getVisibleCause(context, entry.cause, viewer) }));
        return createPage(entries, limit);
    }

    return {
        getThermostatChart: {
            audience: 'fullAccess',
            schema: z.object({ resourceId: idSchema, period: periodSchema }),
            handleRequest: ({ resourceId, period }, viewer) =>
                getThermostatChart(context, requireThermostat(index, viewer, resourceId, 'view'), period),
        },
        getThermostatLog: {
            audience: 'fullAccess',
            schema: pageRequestSchema.extend({ resourceId: idSchema }),
            handleRequest: getThermostatLog,
        },
    };
}
