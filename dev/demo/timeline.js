import { MINUTE_MS } from '@ingle/domain/durations';
import { addLocalDays, getLocalTime, getWeekday, resolveLocalTime } from '@ingle/domain/localTime';
import { createTestClock } from '@ingle/hub/testing/testClock';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const RANDOM_SEED = 2027;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Schedules seeded actions on a virtual clock, and runs those between `startMs` and `endMs`. */
export function createTimeline({ startMs, endMs, timeZone }) {
    const clock = createTestClock(startMs);
    const generator = xoroshiro128plus(RANDOM_SEED);
    const errors = [];

    function getRandomInteger(min, max) {
        return uniformInt(generator, min, max);
    }

    /** Calls `runAction(atMs)` when the clock reaches `atMs`, unless that time has passed. */
    function scheduleAt(atMs, runAction) {
        const delayMs = atMs - clock.getWallTimeMs();
        if (delayMs >= 0) {
            const recordError = (error) => errors.push(error);
            clock.startTimer(delayMs, () => Promise.resolve(atMs).then(runAction).catch(recordError));
        }
    }

    /** Schedules `runAction` at the local `time` on each of `days`, moved by up to `jitterMinutes` either way. */
    function scheduleDaily({ time, days = EVERY_DAY, jitterMinutes = 0 }, runAction) {
        const [firstDate, lastDate] = [startMs, endMs].map((timeMs) => getLocalTime(timeMs, timeZone).localDate);
        const jitterMs = jitterMinutes * MINUTE_MS;
        for (let date = firstDate; date <= lastDate; date = addLocalDays(date, 1)) {
            if (days.includes(getWeekday(date))) {
                scheduleAt(resolveLocalTime(date, time, timeZone) + getRandomInteger(-jitterMs, jitterMs), runAction);
            }
        }
    }

    function scheduleEvery(intervalMs, runAction) {
        for (let atMs = startMs; atMs <= endMs; atMs += intervalMs) {
            scheduleAt(atMs, runAction);
        }
    }

    async function runToEnd() {
        await clock.advanceTo(endMs);
        if (errors.length > 0) {
            throw errors[0];
        }
    }

    return { clock, startMs, endMs, timeZone, getRandomInteger, scheduleAt, scheduleDaily, scheduleEvery, runToEnd };
}
