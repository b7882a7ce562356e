import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { House, Plus, ScanLine, Settings } from '../../components/icons';
import { RenameSheet } from '../../components/RenameSheet';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { TabHeader } from '../../components/TabHeader';
import { useAccount } from '../../hooks/useAccount';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNetworks } from '../../hooks/useNetworks';
import { NetworkSessionContext } from '../../hooks/useNetworkSession';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { getGreeting } from './getGreeting';
import { NetworkCard } from './NetworkCard';
import { StaleBanner } from './StaleBanner';
import { useNetworkProbes } from './useNetworkProbes';

export function NetworkListScreen() {
    const { connectivity, createNetwork, getNetworkSession } = useAccount();
    const { networks, isLoading } = useNetworks();
    const { isStale, isSignInRequired, staleReason } = useCloudStatus();
    const createSheet = useSheet();
    const nowMs = useNow();
    useNetworkProbes();

    const hasFailedToLoad = isLoading && isStale && !isSignInRequired && networks.length === 0;

    const header = (
        <TabHeader eyebrow={getGreeting(nowMs)} title="Networks">
            <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
        </TabHeader>
    );
    const footer = (
        <>
            <Button icon={Plus} label="Create network" isDisabled={isStale} onPress={createSheet.open} />
            <Button
                variant="secondary"
                icon={ScanLine}
                label="Join with an invite"
                disabledReason={staleReason}
                onPress={() => router.push('/join')}
            />
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            {hasFailedToLoad ? (
                <ErrorState
                    title="Couldn’t load your networks"
                    error={{ code: 'CLOUD_UNREACHABLE' }}
                    onRetry={connectivity.refresh}
                />
            ) : (
                <StaleBanner />
            )}
            {networks.map(({ network }) => (
                <NetworkSessionContext key={network.id} value={getNetworkSession(network.id)}>
                    <NetworkCard />
                </NetworkSessionContext>
            ))}
            {isLoading && !isStale && <SkeletonList rowCount={2} />}
            {!isLoading && networks.length === 0 && (
                <EmptyState
                    icon={House}
                    title="Start with a network"
                    message="A network is a private home for your devices and the people you share them with."
                />
            )}
            <RenameSheet
                {...createSheet.sheetProps}
                title="New network"
                subtitle="Name it after the place it looks after."
                label="Network name"
                placeholder="Home"
                submitLabel="Create"
                onSubmit={createNetwork}
            />
        </Screen>
    );
}
