import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReportLimiter, REPORT_RATES } from './reportLimiter.js';

for (const event of [null, { type: 'reports', reports: [] }, { reports: { length: -1 } }]) {
    test(`counts the event ${JSON.stringify(event)} as one report`, () => {
        const { burst } = REPORT_RATES.embedded;
        const { admitEvent } = createReportLimiter({ hubKind: 'embedded', clock: { getMonotonicMs: () => 0 } }, 'lamp');

        const admittedEvents = Array(2 * burst)
            .fill(event)
            .filter(admitEvent);

        assert.equal(admittedEvents.length, burst);
    });
}
