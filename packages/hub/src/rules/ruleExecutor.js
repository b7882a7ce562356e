import { runActions } from '../scenes/runActions.js';
import { createRuleChains } from './ruleChains.js';

const isScheduledFiring = ({ entry }) => entry.type === 'fired' && entry.reason === 'schedule';
const isImmediateFiring = ({ entry }) => entry.type === 'fired' && entry.reason === 'conditions';

/** Carries out the engine's outcomes: runs actions, notifies the owner and writes the log. Emits `ruleFired`. */
export function createRuleExecutor(context, { records, log, saveState }) {
    const { registry, commands, storage, alerts, clock, events } = context;
    const chains = createRuleChains(context);

    function publishEntry(rule, entry) {
        log.putEntry(rule.id, entry);
        log.announceChange(rule.id);
    }

    /** Dispatches before it returns, and resolves to the actions with their results. */
    async function fireRule(rule, entry, chain) {
        const cause = { type: 'rule', id: rule.id, chain };
        const pendingActions = chains.dispatchInChain(chain, () => runActions(commands, rule.actions, cause));
        // This version of the entry remains if the hub ends before the devices answer.
        const sentActions = rule.actions.map((action) => ({ status: 'unconfirmed', ...action }));
        const storedEntry = log.putEntry(rule.id, { actions: sentActions, ...entry });
        records.updateRecord(rule.id, { lastFiredAt: entry.at });
        if (rule.shouldNotifyOwner) {
            alerts.raiseAlert({ type: 'rule', reason: 'fired', details: { ruleId: rule.id, ruleName: rule.name } });
        }
        events.emit('ruleFired', { ruleId: rule.id, at: entry.at });
        const actions = await pendingActions;
        publishEntry(rule, { ...storedEntry, actions });
        return actions;
    }

    function applyOutcome({ rule, entry }, parentChain) {
        if (entry.type !== 'fired') {
            publishEntry(rule, entry);
            return;
        }
        const chain = chains.extendChain(rule, parentChain);
        if (chain) {
            fireRule(rule, entry, chain);
        } else {
            publishEntry(rule, { ...entry, type: 'skipped', reason: 'chainStopped' });
        }
    }

    return {
        /**
         * A scheduled run is committed before its actions, so that a crash never repeats it.
         * Any other firing is committed after them, so that a crash never loses it.
         */
        applyOutcomes(outcomes, update) {
            const scheduledFirings = outcomes.filter(isScheduledFiring);
            if (scheduledFirings.length > 0) {
                scheduledFirings.forEach(({ rule }) => saveState(rule.id));
                storage.commit();
            }
            const parentChains = outcomes.map((outcome) =>
                update && isImmediateFiring(outcome) ? chains.findChain(update, outcome.rule) : undefined,
            );
            registry.batchUpdates(() =>
                outcomes.forEach((outcome, index) => applyOutcome(outcome, parentChains[index])),
            );
        },

        /** Runs a rule's actions whatever its conditions, and leaves its armed state and timers as they are. */
        runRuleNow(rule) {
            const entry = { at: clock.getWallTimeMs(), type: 'fired', reason: 'manual', conditions: [] };
            return new Promise((resolve) => {
                registry.batchUpdates(() => resolve(fireRule(rule, entry, chains.extendChain(rule))));
            });
        },
    };
}
