const MAX_CHAIN_LENGTH = 10;
// Rules that each trigger several others would fire exponentially often before any branch reached its length limit.
const MAX_FIRINGS_PER_ORIGIN = 500;

/**
 * Follows how firings trigger each other. A chain is `{ rules, origin }`: the rules that fired one after another,
 * and counters that all branches of its first firing share.
 */
export function createRuleChains({ registry, alerts }) {
    let synchronousChain = null;

    return {
        /** Returns the chain whose actions caused a state update, or undefined. */
        findChain: (update) => synchronousChain ?? update.values.find(({ cause }) => cause?.chain)?.cause.chain,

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
            registry.batchUpdates(() => (synchronousChain = chain));
            const result = dispatchActions();
            registry.batchUpdates(() => (synchronousChain = null));
            return result;
        },
    };
}
