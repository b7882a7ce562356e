import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SheetProvider } from '../../components/SheetProvider';
import { SkeletonList } from '../../components/SkeletonList';
import { useAccount } from '../../hooks/useAccount';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNetworks } from '../../hooks/useNetworks';
import { NetworkSessionContext } from '../../hooks/useNetworkSession';
import { NotFoundScreen } from '../shell/NotFoundScreen';

/** Opens a network, which connects its links, and provides it to the network hooks. */
export function NetworkProvider({ networkId, children }) {
    const { store, connectivity, getNetworkSession } = useAccount();
    const session = useStore(store, () => getNetworkSession(networkId));
    const { networks, isLoading } = useNetworks();
    const { isStale } = useCloudStatus();

    useEffect(() => session?.open(), [session]);

    if (session && networks.some(({ network }) => network.id === networkId)) {
        return (
            <NetworkSessionContext value={session}>
                <SheetProvider>{children}</SheetProvider>
            </NetworkSessionContext>
        );
    }
    if (!isLoading && !isStale) {
        return (
            <NotFoundScreen title="This network isn’t available" message="It was deleted, or you’re not a member." />
        );
    }
    return (
        <Screen header={<PageHeader />}>
            {isStale ? (
                <ErrorState error={{ code: 'CLOUD_UNREACHABLE' }} onRetry={connectivity.refresh} />
            ) : (
                <SkeletonList rowCount={4} />
            )}
        </Screen>
    );
}
