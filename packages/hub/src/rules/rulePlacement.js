import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';

/**
 * Returns 'here' if this hub runs a rule, 'elsewhere' if another does, or 'split' if its resources are at two sites.
 * A rule follows its resources unless `hubId` names a registered gateway, so it needs no edit when simulated devices
 * move from the embedded hub to the first gateway.
 */
export function getRulePlacement(rule, { hubId, gatewayIds, getResource }) {
    const isAssignedElsewhere = rule.hubId !== null && rule.hubId !== hubId;
    if (isAssignedElsewhere && gatewayIds.includes(rule.hubId)) {
        return 'elsewhere';
    }
    const resourceIds = listRuleResourceIds(rule);
    if (resourceIds.length === 0) {
        const [defaultHubId = hubId] = gatewayIds;
        return gatewayIds.includes(rule.hubId) || defaultHubId === hubId ? 'here' : 'elsewhere';
    }
    const localCount = resourceIds.filter((resourceId) => getResource(resourceId)).length;
    if (localCount === resourceIds.length) {
        return 'here';
    }
    if (localCount === 0 || isAssignedElsewhere) {
        return 'elsewhere';
    }
    // With no other site, the missing resources no longer exist: they read as unknown, and their actions fail.
    return gatewayIds.some((gatewayId) => gatewayId !== hubId) ? 'split' : 'here';
}
