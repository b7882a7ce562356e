import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { isTriggeredOnSave } from '@ingle/domain/rules/ruleWarnings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Toggle } from '../../components/Toggle';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAutomationStore } from './useAutomationStore';
import { describeRule } from './wording/describeRule';

export function RuleToggle({ rule, home }) {
    const { isOwner, canEdit, getPath } = useNetwork();
    const { saveAutomations } = useAutomationStore();
    const confirmSheet = useSheet();
    const saveEnabled = (enabled) => saveAutomations({ rules: [{ ...rule, enabled }] });
    const { mutate, isPending, variables } = useMutation({
        mutationFn: saveEnabled,
        onError: showErrorToast,
        networkMode: 'always',
    });

    function enableRule() {
        const enabledRule = { ...rule, enabled: true };
        if (rule.disabledReason || !ruleSchema.safeParse(enabledRule).success) {
            showToast('Check this rule, then save it to switch it on.');
            router.push(getPath(`rule/${rule.id}/edit`));
        } else if (isTriggeredOnSave(enabledRule, rule, home)) {
            confirmSheet.open();
        } else {
            mutate(true);
        }
    }

    if (!isOwner) {
        return null;
    }
    return (
        <>
            <Toggle
                label={rule.name}
                value={isPending ? variables : rule.enabled}
                isDisabled={!canEdit || isPending}
                onChange={(enabled) => (enabled ? enableRule() : mutate(false))}
            />
            <ConfirmSheet
                {...confirmSheet.sheetProps}
                title={rule.delayMin > 0 ? 'Its delay will start right away' : 'This will run right away'}
                message={`${describeRule(rule, home)} That is already true now.`}
                confirmLabel="Switch on"
                onConfirm={() => saveEnabled(true)}
            />
        </>
    );
}
