import { useLocalSearchParams } from 'expo-router';
import { AutomationGate } from '../AutomationGate';
import { useRules } from '../useRules';
import { createDraftFromRule, parseDraftParameter } from './ruleDraft';
import { RuleEditor } from './RuleEditor';

function renderEditor(rule) {
    return rule.id ? (
        <RuleEditor savedRule={rule} initialDraft={createDraftFromRule(rule)} />
    ) : (
        <RuleEditor initialDraft={rule} />
    );
}

/** Edits the rule `ruleId`, or a new one, which the `draft` parameter can suggest (see `getDraftSubpath`). */
export function RuleEditorScreen() {
    const { ruleId, draft } = useLocalSearchParams();
    const { rules } = useRules();
    const rule = ruleId ? rules.find(({ id }) => id === ruleId) : parseDraftParameter(draft);

    return <AutomationGate noun="rule" document={rule} keepsDeleted renderScreen={renderEditor} />;
}
