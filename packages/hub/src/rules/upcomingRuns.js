import { MINUTE_MS, WEEK_MS } from '@ingle/domain/durations';
import { listOccurrences } from '@ingle/domain/rules/schedule';

const MAX_RUN_COUNT = 1000;

function listRunTimes({ rule, state }, nowMs, location) {
    const untilMs = nowMs + WEEK_MS;
    const runTimes = listOccurrences(rule.schedule, { afterMs: nowMs, untilMs }, location)
        .filter(({ localDate }) => !state.handledDates.includes(localDate))
        .map(({ at }) => at + rule.delayMin * MINUTE_MS);
    return [...state.deadlines, ...runTimes].filter((at) => at <= untilMs);
}

/** Returns `[{ ruleId, at }]` for the scheduled runs of the next 7 days, with their delays, earliest first. */
export function listUpcomingRuns(activeRules, nowMs, location) {
    return activeRules
        .filter(({ rule }) => rule.schedule)
        .flatMap((activeRule) =>
            listRunTimes(activeRule, nowMs, location).map((at) => ({ ruleId: activeRule.rule.id, at })),
        )
        .sort((first, second) => first.at - second.at)
        .slice(0, MAX_RUN_COUNT);
}
