import { router } from 'expo-router';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { InlineError } from '../../../components/InlineError';
import { PageHeader } from '../../../components/PageHeader';
import { RenameSheet } from '../../../components/RenameSheet';
import { Screen } from '../../../components/Screen';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { playHaptic } from '../../../utils/haptics';
import { ACTION_ITEM_TYPE } from '../../scenes/actions/actionItemType';
import { DeviceItemSection } from '../../scenes/actions/DeviceItemSection';
import { DeleteAutomationButton } from '../DeleteAutomationButton';
import { getCopyName } from '../getCopyName';
import { RuleSentenceCard } from '../RuleSentenceCard';
import { useAutomationForm } from '../useAutomationForm';
import { useRuleHome } from '../useRuleHome';
import { useRules } from '../useRules';
import { useStaticHome } from '../useStaticHome';
import { suggestRuleName } from '../wording/describeRule';
import { describeWarnings } from '../wording/describeWarnings';
import { BacktestNote } from './BacktestNote';
import { MoreSection } from './MoreSection';
import { createRuleFormSchema, getDraftSubpath } from './ruleDraft';
import { WaitSection } from './WaitSection';
import { WarningList } from './WarningList';
import { WhenSection } from './WhenSection';

/** Edits `initialDraft`, and saves it over `savedRule` or, without one, as a new rule. */
export function RuleEditor({ initialDraft, savedRule }) {
    const { editDisabledReason, getPath } = useNetwork();
    const otherRules = useRules().rules.filter(({ id }) => id !== savedRule?.id);
    const schema = createRuleFormSchema(useStaticHome());
    const form = useAutomationForm({ collection: 'rules', id: savedRule?.id, schema, defaultValues: initialDraft });
    const { draft, updateDraft, errors, guard } = form;
    const home = useRuleHome(draft);
    const nameSheet = useSheet();
    const warningSheet = useSheet();

    const name = draft.name || suggestRuleName(draft, home);
    const warnings = describeWarnings(draft, { savedRule, otherRules }, home);
    // The list of actions usually ends at or behind the footer, so its error is shown only there.
    const footerError = errors.actions ?? Object.values(errors)[0];

    async function requestSave() {
        if (!(await form.trigger())) {
            playHaptic('error');
        } else if (warnings.some(({ needsConfirmation }) => needsConfirmation)) {
            warningSheet.open(warnings);
        } else {
            form.submitForm();
        }
    }

    function duplicateRule() {
        router.replace(getPath(getDraftSubpath({ ...initialDraft, name: getCopyName(savedRule.name) })));
    }

    const header = (
        <PageHeader
            isModal
            title={name}
            subtitle={draft.enabled ? undefined : 'Switched off'}
            titleLabel="Rename rule"
            onTitlePress={nameSheet.open}
        />
    );
    const footer = (
        <>
            {footerError ? (
                <InlineError
                    message={
                        form.submitError?.message ??
                        `Not saved yet. ${footerError.message ?? 'Check its conditions and actions.'}`
                    }
                />
            ) : (
                <BacktestNote draft={draft} hubId={home.hubId} />
            )}
            <Button
                label="Save rule"
                isLoading={form.isSubmitting}
                disabledReason={editDisabledReason}
                onPress={requestSave}
            />
        </>
    );
    return (
        <Screen header={header} footer={footer}>
            <RuleSentenceCard rule={draft} home={home} />
            <WarningList warnings={warnings} />
            <WhenSection form={form} home={home} />
            <WaitSection form={form} />
            <DeviceItemSection
                title="Then"
                itemType={ACTION_ITEM_TYPE}
                items={draft.actions}
                hubId={home.resourceHubIds[0]}
                onChange={(actions) => updateDraft({ actions })}
            />
            <MoreSection form={form} />
            {savedRule && (
                <ButtonRow>
                    <Button variant="text" label="Duplicate" onPress={duplicateRule} />
                    <DeleteAutomationButton collection="rules" document={savedRule} guard={guard} />
                </ButtonRow>
            )}
            <RenameSheet
                {...nameSheet.sheetProps}
                title="Name this rule"
                initialName={name}
                submitLabel="Done"
                onSubmit={(value) => updateDraft({ name: value })}
            />
            <ConfirmSheet
                {...warningSheet.sheetProps}
                title="Before you save"
                confirmLabel="Save anyway"
                cancelLabel="Keep editing"
                onConfirm={form.submitForm}
            >
                <WarningList warnings={warningSheet.value} />
            </ConfirmSheet>
            <DiscardSheet guard={guard} message="Your changes to this rule won’t be saved." />
        </Screen>
    );
}
