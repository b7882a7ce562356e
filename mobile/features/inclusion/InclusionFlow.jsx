import { useState } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { getErrorMessage } from '../../utils/errorMessages';
import { openAddedDeviceZone } from '../add-device/addedDevice';
import { SitePicker } from '../add-device/SitePicker';
import { InclusionFrame } from './InclusionFrame';
import { NodeSetupStep } from './NodeSetupStep';
import { PendingNodeList } from './PendingNodeList';
import { PreparationSteps } from './PreparationSteps';
import { RADIO_APPEARANCES } from './radioAppearance';
import { RemoveNodeSheet } from './RemoveNodeSheet';
import { SearchCountdown } from './SearchCountdown';
import { SearchOutcome } from './SearchOutcome';
import { SecurityPinStep } from './SecurityPinStep';
import { useNodeSearch } from './useNodeSearch';

const STEP_NUMBERS = { preparation: 1, countdown: 2, pin: 2, outcome: 2, setup: 3 };

function getStepName(radio, search, selectedNode) {
    if (selectedNode) {
        return 'setup';
    }
    if (radio.pinRequest) {
        return 'pin';
    }
    if (!search.endsAtMs) {
        return 'preparation';
    }
    return radio.isIncluding ? 'countdown' : 'outcome';
}

function SearchButton({ stepName, search: { start, stop, newNodes }, disabledReason }) {
    if (stepName === 'countdown') {
        return <Button label="Stop looking" variant="secondary" onPress={stop} />;
    }
    const retryProps =
        newNodes.length > 0 ? { label: 'Look for another', variant: 'secondary' } : { label: 'Try again' };
    return (
        <>
            <InlineError message={start.error && getErrorMessage(start.error)} />
            <Button
                {...(stepName === 'outcome' ? retryProps : { label: 'Start looking' })}
                isLoading={start.isRunning}
                disabledReason={disabledReason}
                onPress={start.run}
            />
        </>
    );
}

/** The three steps of adding a device to a radio that is ready. `target` is the result of `useNewDeviceHub`. */
export function InclusionFlow({ radio, target }) {
    const { kind, hubId, nodes } = radio;
    const { getPath } = useNetwork();
    const search = useNodeSearch(radio);
    const removalSheet = useSheet();
    const [selectedNode, selectNode] = useState(null);

    const stepName = getStepName(radio, search, selectedNode);
    const isForm = stepName === 'pin' || stepName === 'setup';
    const hasPreviousStep = Boolean(selectedNode || (search.endsAtMs && !isForm));
    const showPreviousStep = () => (selectedNode ? selectNode(null) : search.clear());

    const listOtherNewNodes = ({ address }) => search.newNodes.filter((node) => node.address !== address);

    function handleAdded(zoneId) {
        if (listOtherNewNodes(selectedNode).length > 0) {
            selectNode(null);
            return;
        }
        openAddedDeviceZone(getPath, zoneId);
    }

    function handleRemoved() {
        selectNode(null);
        if (listOtherNewNodes(removalSheet.value).length === 0) {
            search.clear();
        }
    }

    const listProps = { onSetUp: selectNode, onRemove: removalSheet.open };
    return (
        <InclusionFrame
            kind={kind}
            hubId={hubId}
            stepNumber={STEP_NUMBERS[stepName]}
            onPreviousStep={hasPreviousStep ? showPreviousStep : undefined}
            footer={
                !isForm && <SearchButton stepName={stepName} search={search} disabledReason={target.disabledReason} />
            }
        >
            {stepName === 'preparation' && <SitePicker target={target} />}
            {stepName === 'countdown' && (
                <SearchCountdown endsAtMs={search.endsAtMs} instruction={RADIO_APPEARANCES[kind].pairingInstruction} />
            )}
            {stepName === 'outcome' && <SearchOutcome nodes={search.newNodes} />}
            {!isForm && <PendingNodeList nodes={search.newNodes} isNew {...listProps} />}
            {!isForm && (
                <PendingNodeList nodes={nodes.filter((node) => !search.newNodes.includes(node))} {...listProps} />
            )}
            {stepName === 'preparation' && <PreparationSteps kind={kind} isCompact={nodes.length > 0} />}
            {stepName === 'pin' && <SecurityPinStep radio={radio} />}
            {stepName === 'setup' && (
                <NodeSetupStep
                    radio={radio}
                    node={selectedNode}
                    disabledReason={target.disabledReason}
                    onAdded={handleAdded}
                    onRemove={removalSheet.open}
                />
            )}
            <RemoveNodeSheet
                key={removalSheet.openCount}
                {...removalSheet.sheetProps}
                radio={radio}
                node={removalSheet.value}
                onRemoved={handleRemoved}
            />
        </InclusionFrame>
    );
}
