import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { useEffect, useState } from 'react';
import { useHubQuery } from '../../hooks/useHubQuery';

// A held stepper changes the draft many times a second.
const DEBOUNCE_MS = 300;

// Only the trigger decides when a rule fires, so a draft can be replayed before it has a name or an action.
const NEUTRAL_FIELDS = { name: 'Draft', enabled: true, actions: [], shouldNotifyOwner: true, disabledReason: null };

/** Replays a rule on its hub. The query is idle, and `isAvailable` false, while the trigger is incomplete. */
export function useBacktest(rule, hubId) {
    const ruleJson = JSON.stringify(ruleSchema.safeParse({ ...rule, ...NEUTRAL_FIELDS }).data ?? null);
    const [settledJson, setSettledJson] = useState(ruleJson);

    useEffect(() => {
        const timeout = setTimeout(() => setSettledJson(ruleJson), DEBOUNCE_MS);
        return () => clearTimeout(timeout);
    }, [ruleJson]);

    const settledRule = JSON.parse(settledJson);
    const query = useHubQuery(settledRule && hubId, 'backtestRule', { rule: settledRule });
    return { ...query, isAvailable: Boolean(settledRule && hubId), isOutdated: settledJson !== ruleJson };
}
