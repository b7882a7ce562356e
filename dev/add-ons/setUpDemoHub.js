import { WEEK_MS } from '@ingle/domain/durations';
import { getTestPublicKey, OWNER_ID } from '@ingle/hub/testing/testHub';
import { DEMO_ZONES } from '../demo/layout.js';
import { createDemoContext, importDemoModules } from '../demo/demoContext.js';
import { createTimeline } from '../demo/timeline.js';

// A Wednesday afternoon.
const END_MS = Date.parse('2027-01-20T15:00:00Z');

export function createDemoTimeline() {
    return createTimeline({ startMs: END_MS - 2 * WEEK_MS, endMs: END_MS, timeZone: 'Europe/London' });
}

/** Gives a test hub the demo home's devices and rules, and schedules its activity on `timeline`. No emulator runs. */
export async function setUpDemoHub(testHub, timeline = createDemoTimeline()) {
    testHub.hub.replica.replaceCollection(
        'zones',
        DEMO_ZONES.map((zone, order) => ({ ...zone, order })),
    );
    testHub.putMembership({ id: 'member', resourceIds: ['frontDoor'], canControl: true });
    const demo = createDemoContext({
        hub: testHub.hub,
        timeline,
        ownerPublicKey: getTestPublicKey(OWNER_ID),
        memberClientKey: { id: getTestPublicKey('member'), userId: 'member', phoneName: 'Phone' },
    });
    for (const module of await importDemoModules()) {
        await module.setUp?.(demo);
    }
}
