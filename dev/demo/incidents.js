import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';

const LEAK_AGE_MS = 3 * DAY_MS + 5 * HOUR_MS;

/** Schedules the alerts: a resolved leak that the owner has read, then a low battery and an offline device. */
export function setUp(demo) {
    const scheduleAtAge = (ageMs, runAction) => demo.scheduleAt(demo.endMs - ageMs, runAction);

    scheduleAtAge(7 * DAY_MS, () => demo.setValue('frontDoor', 'battery', 17));
    scheduleAtAge(LEAK_AGE_MS, () => demo.setValue('leakSensor', 'alarm', true));
    scheduleAtAge(LEAK_AGE_MS - 12 * MINUTE_MS, () => demo.setValue('leakSensor', 'alarm', false));
    scheduleAtAge(2 * DAY_MS, () => demo.sendRequest('markAlertsRead'));
    scheduleAtAge(DAY_MS + 2 * HOUR_MS, () => demo.setValue('frontDoor', 'battery', 12));
    scheduleAtAge(4.5 * HOUR_MS, () => demo.setOnline('floorFan', false));
}
