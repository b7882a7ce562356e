import { useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { HeroIcon } from '../../components/HeroIcon';
import { Router, Tag } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { RenameSheet } from '../../components/RenameSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useCloud } from '../../hooks/useCloud';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { isConnected } from '../../services/links/linkStatus';
import { goBack } from '../../utils/navigation';
import { RadioStatusRows } from '../inclusion/RadioStatusRows';
import { GatewayLocationRow } from '../rules/GatewayLocationRow';
import { ConnectionBanner } from './ConnectionBanner';
import { GatewayAddressRow } from './GatewayAddressRow';
import { LinkChip } from './LinkChip';
import { NoGatewayNote } from './NoGatewayNote';
import { RemoveHubSheet } from './RemoveHubSheet';
import { TimeZoneRow } from './TimeZoneRow';
import { useHubSummary } from './useHubSummary';

const HERO_SIZE = 140;

const HEADLINES_BY_LINK_STATE = {
    connecting: 'Connecting…',
    local: 'Connected directly',
    remote: 'Connected over the internet',
    offline: 'Out of reach',
};

function HubDetails({ hub }) {
    const { id: hubId, kind, siteName, link } = hub;
    const { isOwner, canEdit, editDisabledReason } = useNetwork();
    const { callFunction } = useCloud();
    const { icon, title, statusText } = useHubSummary(hub);
    const renameSheet = useSheet();
    const removeSheet = useSheet();
    const isGateway = kind === 'gateway';

    const header = (
        <PageHeader title={title} subtitle={isGateway ? 'Gateway' : 'Standing in for a gateway'}>
            <LinkChip hubId={hubId} />
        </PageHeader>
    );
    return (
        <Screen header={header}>
            <ConnectionBanner hubId={hubId} />
            <Column align="center" gap={spacing.tiny}>
                <HeroIcon icon={icon} size={HERO_SIZE} isInactive={!isConnected(link)} />
                <Text variant="title" isCentered>
                    {!isGateway && isConnected(link) ? 'Running on this phone' : HEADLINES_BY_LINK_STATE[link.state]}
                </Text>
                <Text color={colors.mutedText}>{statusText}</Text>
            </Column>
            <SectionHeader title="Site" />
            <ListGroup>
                {isGateway && (
                    <ListRow
                        icon={Tag}
                        title="Site name"
                        value={siteName}
                        onPress={canEdit ? renameSheet.open : undefined}
                    />
                )}
                <TimeZoneRow hubId={hubId} />
                {isOwner && <GatewayLocationRow hubId={hubId} />}
                {isGateway && <GatewayAddressRow hubId={hubId} />}
            </ListGroup>
            {isGateway ? <RadioStatusRows hubId={hubId} /> : <NoGatewayNote />}
            {isOwner && (
                <Button
                    variant="destructiveText"
                    label={isGateway ? 'Remove gateway' : 'Remove phone and its devices'}
                    disabledReason={editDisabledReason}
                    onPress={removeSheet.open}
                />
            )}
            <RenameSheet
                {...renameSheet.sheetProps}
                title="Rename site"
                label="Site name"
                initialName={siteName}
                onSubmit={(name) => callFunction('renameSite', { hubId, siteName: name })}
            />
            <RemoveHubSheet {...removeSheet.sheetProps} hub={hub} />
        </Screen>
    );
}

export function GatewayScreen() {
    const { hubId } = useLocalSearchParams();
    const { hubs } = useHubs();
    const hub = hubs.find(({ id }) => id === hubId);

    if (hub) {
        return <HubDetails hub={hub} />;
    }
    return (
        <Screen header={<PageHeader title="Gateway" />}>
            <EmptyState
                isInactive
                icon={Router}
                title="This gateway was removed"
                message="It’s no longer part of the network."
                actionLabel="Go back"
                onAction={goBack}
            />
        </Screen>
    );
}
