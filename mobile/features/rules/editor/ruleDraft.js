import { listRuleResourceIds, ruleFieldsSchema, ruleSchema } from '@ingle/domain/rules/ruleSchema';
import * as z from 'zod';
import { getErrorMessage } from '../../../utils/errorMessages';
import { suggestRuleName } from '../wording/describeRule';

// An empty name stands for the suggested one, which follows the draft.
const draftSchema = ruleFieldsSchema.extend({ name: ruleFieldsSchema.shape.name.catch('') });
const EMPTY_FIELDS = { name: '', enabled: true, conditions: [], actions: [] };

/** Returns a complete draft from some of a rule's fields, or throws if they are invalid. */
export function createRuleDraft(fields) {
    return draftSchema.parse({ ...EMPTY_FIELDS, ...fields });
}

/** Returns the subpath that opens the editor with a suggested rule. Nothing is saved until the owner does so. */
export function getDraftSubpath(fields) {
    return `rule/new?draft=${encodeURIComponent(JSON.stringify(fields))}`;
}

/** Parses the `draft` route parameter. A link can hold anything, and what is not a draft gives an empty one. */
export function parseDraftParameter(draftJson = '{}') {
    try {
        return createRuleDraft(JSON.parse(draftJson));
    } catch {
        return createRuleDraft();
    }
}

/** A rule that is off because it is incomplete or lost a device is switched on again by saving it. */
export function createDraftFromRule(rule) {
    const needsRepair = rule.disabledReason !== null || !ruleSchema.safeParse({ ...rule, enabled: true }).success;
    return createRuleDraft({ ...rule, enabled: rule.enabled || needsRepair, disabledReason: null });
}

/** Returns the schema that turns a draft into the rule to store, with its name and its hub filled in. */
export function createRuleFormSchema(home) {
    const listHubIds = (rule) =>
        [...new Set(listRuleResourceIds(rule).map((id) => home.getResource(id)?.hubId))].filter(Boolean);
    return z.preprocess(
        (draft) => ({
            ...draft,
            name: draft.name || suggestRuleName(draft, home),
            hubId: listHubIds(draft)[0] ?? draft.hubId ?? home.hubId,
        }),
        ruleSchema.refine((rule) => listHubIds(rule).length <= 1, {
            path: ['actions'],
            message: getErrorMessage({ code: 'RULE_SPANS_SITES' }),
        }),
    );
}
