import { useState } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../utils/errorMessages';
import { showErrorToast } from '../../utils/toast';
import { RemovalInstruction } from './RemovalInstruction';
import { useRadioRequest } from './useRadioRequest';

/** Takes a node that was never set up out of its radio's network. */
export function RemoveNodeSheet({ isOpen, onClose, radio, node, onRemoved }) {
    const sendRadioRequest = useRadioRequest(radio);
    const [wasForced, setWasForced] = useState(false);
    const { run, isRunning, error } = useAsyncAction(async (isForced) => {
        setWasForced(isForced);
        await sendRadioRequest('removeNode', { address: node.address, isForced });
        onClose();
        onRemoved();
    });
    const canForce = error?.code === 'REMOVAL_UNCONFIRMED';

    function cancelRemoval() {
        if (isRunning) {
            sendRadioRequest('stopInclusion').catch(showErrorToast);
        }
        onClose();
    }

    return (
        <Sheet isOpen={isOpen} onClose={cancelRemoval} title="Remove this device?">
            <RemovalInstruction kind={radio.kind} isRemoving={isRunning && !wasForced} />
            <InlineError message={error && getErrorMessage(error)} />
            <Button
                label={error ? 'Try again' : 'Remove'}
                variant="destructive"
                isLoading={isRunning}
                onPress={() => run(false)}
            />
            {canForce && <Button label="Remove anyway" variant="destructiveText" onPress={() => run(true)} />}
            <Button label="Cancel" variant="secondary" onPress={cancelRemoval} />
        </Sheet>
    );
}
