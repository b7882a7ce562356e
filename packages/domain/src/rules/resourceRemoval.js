import { hasEffect, listRuleResourceIds } from './ruleSchema.js';

function omitResources(references, resourceIds) {
    return references.filter(({ resourceId }) => !resourceIds.includes(resourceId));
}

function removeFromRule(rule, resourceIds) {
    const conditions = omitResources(rule.conditions, resourceIds);
    const remainingRule = { ...rule, conditions, actions: omitResources(rule.actions, resourceIds) };
    // With fewer conditions the rule could run more often than its owner intended.
    if (conditions.length < rule.conditions.length) {
        return { ...remainingRule, enabled: false, disabledReason: 'conditionRemoved' };
    }
    return hasEffect(remainingRule) ? remainingRule : { ...remainingRule, enabled: false, disabledReason: 'noActions' };
}

/** Returns the scenes and rules that use any of `resourceIds`, as they must be stored once those are deleted. */
export function removeResourcesFromAutomations({ scenes, rules }, resourceIds) {
    return {
        scenes: scenes
            .filter((scene) => scene.actions.some(({ resourceId }) => resourceIds.includes(resourceId)))
            .map((scene) => ({ ...scene, actions: omitResources(scene.actions, resourceIds) })),
        rules: rules
            .filter((rule) => listRuleResourceIds(rule).some((resourceId) => resourceIds.includes(resourceId)))
            .map((rule) => removeFromRule(rule, resourceIds)),
    };
}
