import { compareReading, isButtonCondition } from '@ingle/domain/rules/conditions';

/** Most readings stay on one side of a threshold and its deadband, and need no evaluation. */
function canChangeComparison(condition, { capability, attribute, value, previousValue }) {
    if (condition.capability !== capability || condition.attribute !== attribute) {
        return false;
    }
    return (
        previousValue === undefined ||
        isButtonCondition(condition) ||
        compareReading(condition, value, false) !== compareReading(condition, previousValue, false) ||
        compareReading(condition, value, true) !== compareReading(condition, previousValue, true)
    );
}

export function canAffectRule(change, { conditions }) {
    return conditions.some((condition) => canChangeComparison(condition, change));
}

/** Sorts by code unit, which is the same in every locale. */
export function sortByRuleId(activeRules) {
    return [...activeRules].sort((first, second) => (first.rule.id < second.rule.id ? -1 : 1));
}

/** Holds the active rules by id, and by the resources that their conditions read. */
export function createRuleIndex() {
    const rulesById = new Map();
    const rulesByResourceId = new Map();

    return {
        getRule: (ruleId) => rulesById.get(ruleId),
        listRules: () => [...rulesById.values()],

        addRule(activeRule) {
            rulesById.set(activeRule.rule.id, activeRule);
            for (const { resourceId } of activeRule.rule.conditions) {
                rulesByResourceId.set(resourceId, (rulesByResourceId.get(resourceId) ?? new Set()).add(activeRule));
            }
        },

        removeRule(activeRule) {
            rulesById.delete(activeRule.rule.id);
            activeRule.rule.conditions.forEach(({ resourceId }) =>
                rulesByResourceId.get(resourceId).delete(activeRule),
            );
        },

        /** Returns the set of rules for which an update can change a comparison. */
        findAffectedRules({ values, availability }) {
            const affectedRules = new Set();
            for (const change of values) {
                rulesByResourceId.get(change.resource.id)?.forEach((activeRule) => {
                    if (canAffectRule(change, activeRule.rule)) {
                        affectedRules.add(activeRule);
                    }
                });
            }
            for (const { id } of availability) {
                rulesByResourceId.get(id)?.forEach((activeRule) => affectedRules.add(activeRule));
            }
            return affectedRules;
        },
    };
}
