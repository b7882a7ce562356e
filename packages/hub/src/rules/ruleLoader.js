import { describeSchemaError } from '@ingle/domain/errors';
import { nameSchema } from '@ingle/domain/fields';
import { getTriggerKey } from '@ingle/domain/rules/ruleIdentity';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { listGatewayIds } from '../scenes/gateways.js';
import { getRulePlacement } from './rulePlacement.js';

/**
 * Keeps the engine in line with the replica. For each of this hub's rules it holds a definition: `{ rule }`, or
 * `{ errorCode, issue }` for an invalid one, which it reports and skips.
 */
export function createRuleLoader(context, { engine, records, log }) {
    const { hubId, replica, registry, alerts, sessions, logger } = context;
    const definitionsById = new Map();
    const definitionsByDocument = new WeakMap();
    const splitDefinition = { errorCode: 'RULE_SPANS_SITES', issue: `Not all resources are on hubId=${hubId}` };

    function parseDocument(document) {
        if (!definitionsByDocument.has(document)) {
            const { data, error } = ruleSchema.safeParse(document);
            const definition = error
                ? { errorCode: 'INVALID_RULE', issue: describeSchemaError(error) }
                : { rule: { id: document.id, ...data } };
            definitionsByDocument.set(document, definition);
        }
        return definitionsByDocument.get(document);
    }

    function findDefinition(document, gatewayIds) {
        const definition = parseDocument(document);
        // An invalid rule's resources cannot be trusted, so it is placed like a rule that has none.
        const placedRule = definition.rule ?? { hubId: document.hubId ?? null, conditions: [], actions: [] };
        const placement = getRulePlacement(placedRule, { hubId, gatewayIds, getResource: registry.getResource });
        return { here: definition, split: splitDefinition }[placement];
    }

    function reportValidity(ruleId, document, definition) {
        const key = `invalidRule/${ruleId}`;
        if (!definition?.errorCode) {
            alerts.resolveAlert(key);
            return;
        }
        logger.warn({ ruleId, issue: definition.issue }, 'Skipped an invalid rule');
        const details = { ruleId, ruleName: nameSchema.safeParse(document.name).data ?? null };
        alerts.raiseAlert({ type: 'rule', reason: 'invalid', details, key });
    }

    /** Stops or updates the running version of a rule. Returns what the engine must add, or null. */
    function applyRule(ruleId, rule) {
        const triggerKey = rule?.enabled ? getTriggerKey(rule) : null;
        const record = records.getRecord(ruleId);
        const isRunning = engine.getActiveRule(ruleId) !== undefined;
        if (triggerKey !== record.triggerKey) {
            if (isRunning) {
                engine.removeRule(ruleId);
            }
            records.updateRecord(ruleId, { triggerKey, state: null });
            return triggerKey && { rule };
        }
        if (isRunning) {
            engine.replaceRule(rule);
            return null;
        }
        return triggerKey && { rule, state: record.state, stoppedAtMs: records.getStoppedAtMs(ruleId) };
    }

    function loadRule(ruleId, gatewayIds) {
        const document = replica.getDocument('rules', ruleId);
        const definition = document && findDefinition(document, gatewayIds);
        if (document && definitionsById.has(ruleId) && definitionsById.get(ruleId) === definition) {
            return null;
        }
        definitionsById.set(ruleId, definition);
        reportValidity(ruleId, document, definition);
        sessions.markChanged('ruleStatuses', ruleId);
        const addition = applyRule(ruleId, definition?.rule);
        if (!document) {
            definitionsById.delete(ruleId);
            records.deleteRecord(ruleId);
            log.deleteLog(ruleId);
        }
        return addition;
    }

    return {
        getDefinition: (ruleId) => definitionsById.get(ruleId),

        /** Reads rules from the replica again. Those that are unchanged are left alone. */
        loadRules(ruleIds) {
            const gatewayIds = listGatewayIds(replica);
            engine.addRules([...new Set(ruleIds)].map((ruleId) => loadRule(ruleId, gatewayIds)).filter(Boolean));
        },
    };
}
