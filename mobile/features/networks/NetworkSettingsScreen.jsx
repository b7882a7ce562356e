import { router } from 'expo-router';
import { AddRow } from '../../components/AddRow';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Gem } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { RenameSheet } from '../../components/RenameSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { useSheet } from '../../hooks/useSheet';
import { showToast } from '../../utils/toast';
import { MoveDevicesBanner } from '../add-device/MoveDevicesBanner';
import { getPlanName } from '../plans/planLabels';
import { ConnectionBanner } from './ConnectionBanner';
import { LinkChip } from './LinkChip';
import { getNetworkIcon } from './networkIcons';
import { NoGatewayNote } from './NoGatewayNote';
import { useHubSummary } from './useHubSummary';

function HubRow({ hub }) {
    const { getPath } = useNetwork();
    const { icon, title, statusText } = useHubSummary(hub);
    return (
        <ListRow
            icon={icon}
            color={colors.coolAccent}
            title={title}
            subtitle={statusText}
            detail={<LinkChip hubId={hub.id} />}
            onPress={() => router.push(getPath(`gateways/${hub.id}`))}
        />
    );
}

export function NetworkSettingsScreen() {
    const { network, isOwner, canEdit, editDisabledReason, getPath } = useNetwork();
    const { renameNetwork, callFunction } = useNetworkSession();
    const { hubs, gateways } = useHubs();
    const renameSheet = useSheet();
    const deleteSheet = useSheet();

    async function deleteNetwork() {
        await callFunction('deleteNetwork');
        showToast(`Deleted ${network.name}.`, { tone: 'success' });
        router.dismissTo('/');
    }

    return (
        <Screen header={<PageHeader title="Network settings" subtitle={network.name} />}>
            <ConnectionBanner />
            {canEdit && <MoveDevicesBanner />}
            <ListGroup>
                <ListRow
                    icon={getNetworkIcon(network)}
                    title="Name"
                    value={network.name}
                    onPress={canEdit ? renameSheet.open : undefined}
                />
                {isOwner && (
                    <ListRow
                        icon={Gem}
                        color={colors.lightingAccent}
                        title="Plan"
                        value={getPlanName(network.planTier)}
                        onPress={() => router.push(getPath('plan'))}
                    />
                )}
            </ListGroup>
            <SectionHeader title="Sites" />
            <ListGroup>
                {hubs.map((hub) => (
                    <HubRow key={hub.id} hub={hub} />
                ))}
                {isOwner && (
                    <AddRow
                        title={gateways.length > 0 ? 'Add another site' : 'Add a gateway'}
                        isDisabled={!canEdit}
                        onPress={() => router.push(getPath('add-device/gateway'))}
                    />
                )}
            </ListGroup>
            {gateways.length === 0 && <NoGatewayNote />}
            {isOwner ? (
                <Button
                    variant="destructiveText"
                    label="Delete network"
                    disabledReason={editDisabledReason}
                    onPress={deleteSheet.open}
                />
            ) : (
                <Note isCentered>Only the owner can change these settings.</Note>
            )}
            <RenameSheet
                {...renameSheet.sheetProps}
                title="Rename network"
                label="Network name"
                initialName={network.name}
                onSubmit={renameNetwork}
            />
            <ConfirmSheet
                {...deleteSheet.sheetProps}
                isDestructive
                title={`Delete ${network.name}?`}
                message="Its zones, scenes, rules and add-ons are deleted, every member loses access, and its gateways stop answering until you reset them. This can’t be undone."
                confirmLabel="Delete"
                onConfirm={deleteNetwork}
            />
        </Screen>
    );
}
