import { isUnlockAction } from '@ingle/domain/actions';
import { hasEffect } from '@ingle/domain/rules/ruleSchema';
import { router } from 'expo-router';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Pencil, Play } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { Note } from '../../../components/Note';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useNetwork } from '../../../hooks/useNetwork';
import { useUnlockCheck } from '../../../hooks/useUnlockCheck';
import { getErrorMessage } from '../../../utils/errorMessages';
import { playHaptic } from '../../../utils/haptics';
import { showToast } from '../../../utils/toast';
import { isFailure, summarizeResults } from '../../scenes/actions/actionResults';

/** Run now and Edit. `isLive` says that the hub can be reached and has this version of the rule. */
export function RuleActions({ rule, hubId, isLive }) {
    const { canEdit, editDisabledReason, getPath } = useNetwork();
    const sendRequest = useHubRequest();
    const confirmUnlock = useUnlockCheck();
    const { run, isRunning, error } = useAsyncAction(runRule);

    async function runRule() {
        if (rule.actions.some(isUnlockAction) && !(await confirmUnlock(`Run ${rule.name}`))) {
            return;
        }
        const results = await sendRequest(hubId, 'runRule', { ruleId: rule.id });
        const tone = results.some(isFailure) ? 'error' : 'success';
        playHaptic(tone);
        showToast(results.length > 0 ? summarizeResults(results) : 'Notification sent', { tone });
    }

    return (
        <>
            <InlineError message={error && getErrorMessage(error)} />
            <ButtonRow>
                <Button
                    label="Run now"
                    icon={Play}
                    variant="secondary"
                    isLoading={isRunning}
                    isDisabled={!isLive || !hasEffect(rule)}
                    onPress={run}
                />
                <Button
                    label="Edit"
                    icon={Pencil}
                    isDisabled={!canEdit}
                    onPress={() => router.push(getPath(`rule/${rule.id}/edit`))}
                />
            </ButtonRow>
            {!canEdit && <Note isCentered>{editDisabledReason}</Note>}
        </>
    );
}
