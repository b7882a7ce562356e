import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconCircle } from '../../../components/IconCircle';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { PillGroup } from '../../../components/PillGroup';
import { Sheet } from '../../../components/Sheet';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { formatCount } from '../../../utils/formatText';
import { showToast } from '../../../utils/toast';
import { createRuleFormSchema, getDraftSubpath } from '../editor/ruleDraft';
import { WarningList } from '../editor/WarningList';
import { GatewayLocationRow } from '../GatewayLocationRow';
import { RuleSentenceCard } from '../RuleSentenceCard';
import { useAutomationStore } from '../useAutomationStore';
import { useRuleHome } from '../useRuleHome';
import { useRules } from '../useRules';
import { describeWarnings } from '../wording/describeWarnings';
import { createSuggestionDrafts } from './findRuleSuggestions';

/** Shows the rules that a template makes for a device of the owner's choice, and adds them. */
export function SuggestionSheet({ suggestion: { template, matches }, isOpen, onClose }) {
    const { canEdit, editDisabledReason, getPath } = useNetwork();
    const { saveAutomations } = useAutomationStore();
    const { rules: otherRules } = useRules();
    const [deviceId, setDeviceId] = useState(null);
    const match = matches.find(({ device }) => device.id === deviceId) ?? matches[0];
    const drafts = createSuggestionDrafts(template, match);
    const home = useRuleHome(drafts[0], drafts.flatMap(listRuleResourceIds));
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction(addRules, onClose);

    async function addRules() {
        await saveAutomations({ rules: drafts.map((draft) => createRuleFormSchema(home).parse(draft)) });
        showToast(`Added ${formatCount(drafts.length, 'rule')}.`, { tone: 'success' });
    }

    const footer = (
        <ButtonRow>
            {drafts.length === 1 && (
                <Button
                    label="Adjust"
                    variant="secondary"
                    onPress={() => router.push(getPath(getDraftSubpath(drafts[0])))}
                />
            )}
            <Button
                label={drafts.length === 1 ? 'Add rule' : 'Add both rules'}
                isLoading={isRunning}
                isDisabled={!canEdit}
                onPress={run}
            />
        </ButtonRow>
    );
    return (
        <Sheet
            isOpen={isOpen}
            onClose={closeSheet}
            title={template.title}
            subtitle="You can change every detail later."
            leading={<IconCircle icon={template.icon} color={template.color} />}
            footer={footer}
        >
            {matches.length > 1 && (
                <PillGroup
                    label="Device"
                    layout="scroll"
                    options={matches.map(({ device }) => ({ value: device.id, label: device.name }))}
                    value={match.device.id}
                    onChange={setDeviceId}
                />
            )}
            {drafts.map((draft, index) => (
                <RuleSentenceCard key={index} rule={draft} home={home} />
            ))}
            {drafts[0].schedule?.sunEvent && (
                <ListGroup>
                    <GatewayLocationRow hubId={home.hubId} />
                </ListGroup>
            )}
            <WarningList
                warnings={drafts
                    .flatMap((draft) => describeWarnings(draft, { otherRules }, home))
                    .filter(({ needsConfirmation }) => needsConfirmation)}
            />
            <InlineError message={errorMessage ?? editDisabledReason} />
        </Sheet>
    );
}
