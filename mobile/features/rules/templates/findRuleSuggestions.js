import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { createRuleDraft } from '../editor/ruleDraft';
import { RULE_TEMPLATES } from './ruleTemplates';

/** A device's own sensor is preferred to another one in its zone. A zone can span sites, and a rule cannot. */
function findSensor({ isSensor }, device, resources) {
    const candidates = resources.filter(({ zoneId, hubId }) => zoneId === device.zoneId && hubId === device.hubId);
    return isSensor && [device, ...candidates].find((resource) => isSensor(resource, device));
}

/**
 * Returns `[{ template, matches: [{ device, sensor? }] }]` for the templates that fit `resources`.
 * Devices that no rule uses yet come first.
 */
export function findRuleSuggestions(resources, rules) {
    const usedIds = new Set(rules.flatMap(listRuleResourceIds));
    const devices = [...resources].sort((first, second) => usedIds.has(first.id) - usedIds.has(second.id));

    return RULE_TEMPLATES.map((template) => ({
        template,
        matches: devices
            .filter(template.isDevice)
            .map((device) => ({ device, sensor: findSensor(template, device, resources) }))
            .filter(({ sensor }) => sensor || !template.isSensor || template.isSensorOptional),
    })).filter(({ matches }) => matches.length > 0);
}

export function createSuggestionDrafts(template, match) {
    return template.createRules(match).map(createRuleDraft);
}
