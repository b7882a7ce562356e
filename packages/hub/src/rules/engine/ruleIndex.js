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

        /** Returns the set of rules that read a resource whose value or availability changed in an update. */
        findAffectedRules({ values, availability }) {
            const affectedRules = new Set();
            const addReaders = ({ id }) =>
                rulesByResourceId.get(id)?.forEach((activeRule) => affectedRules.add(activeRule));
            values.forEach(({ resource, isChanged }) => isChanged && addReaders(resource));
            availability.forEach(addReaders);
            return affectedRules;
        },
    };
}
