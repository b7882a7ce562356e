import { createCommandEffects } from './commandEffects.js';
import { canAffectRule } from './engine/ruleIndex.js';

const MAX_CHAIN_LENGTH = 10;
// Rules that each trigger several others would fire exponentially often before any branch reached its length limit.
const MAX_FIRINGS_PER_ORIGIN = 500;

/**
 * Follows how firings trigger each other. A chain is `{ rules, origin }`: the rules that fired one after another,
 * and counters that all branches of its first firing share.
 */
export function createRuleChains({ registry, alerts, clock }) {
    const commandEffects = createCommandEffects(clock);
    let synchronousChain = null;

    return {
        /** Returns the chain whose actions caused the state update that fires `rule`, or undefined. */
        findChain: (update, rule) =>
            synchronousChain ??
            update.values
                .filter((change) => canAffectRule(change, rule))
                .map((change) => change.cause?.chain ?? commandEffects.findChain(change, rule))
                .find(Boolean),

        /** Returns `chain`, or a new one, with a firing of `rule` added. Past a limit, raises an alert and returns null. */
        extendChain(rule, { rules, origin } = { rules: [], origin: { firingCount: 0, isReported: false } }) {
            if (rules.length < MAX_CHAIN_LENGTH && origin.firingCount < MAX_FIRINGS_PER_ORIGIN) {
                origin.firingCount += 1;
                return { rules: [...rules, rule], origin };
            }
            if (!origin.isReported) {
                origin.isReported = true;
                const namesById = new Map([...rules, rule].map(({ id, name }) => [id, name]));
                const details = { ruleId: rule.id, ruleNames: [...namesById.values()] };
                alerts.raiseAlert({ type: 'rule', reason: 'chainStopped', details });
            }
            return null;
        },

        /**
         * Attributes to `chain` every update that `dispatchActions` queues, which requires a running batch.
         * A report's cause is not enough here: one report confirms all equal commands, and the next has none.
         */
        dispatchInChain(chain, dispatchActions) {
            commandEffects.recordDispatch(chain);
            registry.batchUpdates(() => (synchronousChain = chain));
            const result = dispatchActions();
            registry.batchUpdates(() => (synchronousChain = null));
            return result;
        },
    };
}
