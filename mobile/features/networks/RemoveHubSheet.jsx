import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useCloud } from '../../hooks/useCloud';
import { useHubs } from '../../hooks/useHubs';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { formatCount, formatList } from '../../utils/formatText';
import { goBack } from '../../utils/navigation';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAutomationCleanup } from '../rules/useAutomationCleanup';

function describeConsequences({ scenes, rules }) {
    const affectedParts = [
        'this network',
        scenes.length > 0 && formatCount(scenes.length, 'scene'),
        rules.length > 0 && formatCount(rules.length, 'rule'),
    ];
    return `Its devices are removed from ${formatList(affectedParts.filter(Boolean), 'and')}.`;
}

export function RemoveHubSheet({ hub: { id: hubId, kind, siteName }, isOpen, onClose }) {
    const { callFunction } = useCloud();
    const { embeddedHub, gateways } = useHubs();
    const { isLoading, hasSnapshot } = useLink(hubId);
    const resourceIds = useHubSelector('resources', (resources) =>
        resources.filter((resource) => resource.hubId === hubId).map(({ id }) => id),
    );
    // After an interrupted move, the same devices can also be on the hub that remains.
    const isMoveUnfinished = Boolean(embeddedHub) && gateways.length > 0;
    const cleanup = useAutomationCleanup(isOpen && !isMoveUnfinished ? resourceIds : []);
    const isGateway = kind === 'gateway';

    async function removeHub() {
        await callFunction('removeHub', { hubId });
        showToast(isGateway ? 'Gateway removed.' : 'Devices removed.', { tone: 'success' });
        goBack();
        await cleanup.commitCleanup().catch(showErrorToast);
    }

    return (
        <ConfirmSheet
            isOpen={isOpen}
            onClose={onClose}
            isDestructive
            title={isGateway ? `Remove the gateway at ${siteName}?` : 'Remove this phone and its devices?'}
            message={describeConsequences(cleanup)}
            confirmLabel="Remove"
            disabledReason={isLoading ? 'Checking which scenes and rules use its devices…' : undefined}
            onConfirm={removeHub}
        >
            {!isLoading && !hasSnapshot && (
                <Text>
                    This phone has never reached it, so you will need to take its devices out of scenes and rules
                    yourself.
                </Text>
            )}
            {isGateway && <Text>To pair the gateway again, reset it first.</Text>}
        </ConfirmSheet>
    );
}
