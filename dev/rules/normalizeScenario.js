const ALIAS_DIGIT_COUNT = 8;

// A name has no effect on firings, and a scenario's need not fit the editor's limit.
const RULE_NAME = 'Scenario rule';
const RULE_DEFAULTS = { enabled: true, conditions: [], actions: [] };

/** Maps any ids to ones that the hub accepts and that sort in the same order. */
function createAliases(ids) {
    const sortedIds = [...new Set(ids)].sort();
    return {
        getAlias: (id) => String(sortedIds.indexOf(id)).padStart(ALIAS_DIGIT_COUNT, '0'),
        getOriginalId: (alias) => sortedIds[Number(alias)],
    };
}

/** A capability that appears only in a report has no value until then. */
function declareReportedCapabilities({ resources, events }) {
    const declaredResources = structuredClone(resources);
    for (const { resourceId, capability } of events.filter(({ type }) => type === 'report')) {
        declaredResources[resourceId][capability] ??= null;
    }
    return declaredResources;
}

/**
 * The scenario format has none of Firestore's limits on ids and names. Returns a parsed scenario in the form that
 * a hub accepts, with `getOriginalId(alias)` added.
 */
export function normalizeScenario(scenario) {
    const savedRules = scenario.events.flatMap(({ rule }) => rule ?? []);
    const ruleIds = [...scenario.rules, ...savedRules].map(({ id }) => id);
    const { getAlias, getOriginalId } = createAliases([...ruleIds, ...Object.keys(scenario.resources)]);

    /** Replaces each `resourceId` by its alias and omits null fields, at any depth. */
    function normalizeFields(object) {
        const replaceValue = (key, value) => (key === 'resourceId' ? getAlias(value) : (value ?? undefined));
        return JSON.parse(JSON.stringify(object, replaceValue));
    }

    function normalizeRule(rule) {
        return { ...RULE_DEFAULTS, ...normalizeFields(rule), id: getAlias(rule.id), name: RULE_NAME };
    }

    function normalizeEvent(event) {
        return event.rule ? { ...event, rule: normalizeRule(event.rule) } : normalizeFields(event);
    }

    const resourceEntries = Object.entries(declareReportedCapabilities(scenario)).filter(
        ([, values]) => Object.keys(values).length > 0,
    );
    return {
        ...scenario,
        resources: Object.fromEntries(resourceEntries.map(([id, values]) => [getAlias(id), values])),
        rules: scenario.rules.map(normalizeRule),
        events: scenario.events.map(normalizeEvent),
        getOriginalId,
    };
}
