import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { createRuleDraft } from '../editor/ruleDraft';
import { RULE_TEMPLATES } from './ruleTemplates';

/** A device's own sensor is preferred to another one in its zone. */
function findSensor({ isSensor }, device, resources) {
    return (
        isSensor &&
        [device, ...resources].find((resource) => resource.zoneId === device.zoneId && isSensor(resource, device))
    );
}

/**
 * Returns `[{ template, matches: [{ device, sensor? }] }]` for the templates that fit `resources`.
 * Devices that no rule uses yet come first.
 */
export function findRuleIdeas(resources, rules) {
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

export function createIdeaDrafts(template, match) {
    return template.createRules(match).map(createRuleDraft);
}
