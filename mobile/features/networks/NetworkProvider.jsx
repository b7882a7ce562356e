import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SheetProvider } from '../../components/SheetProvider';
import { SkeletonList } from '../../components/SkeletonList';
import { useAccount } from '../../hooks/useAccount';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { NetworkSessionContext } from '../../hooks/useNetworkSession';
import { hasCollections } from '../../services/networks/documentSources';
import { STALE_TIMEOUT_MS } from '../../services/session/networkList';
import { NotFoundScreen } from '../shell/NotFoundScreen';

function LoadingScreen() {
    const { connectivity } = useAccount();
    const { isStale } = useCloudStatus();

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

/** Local control must not depend on Firestore, so the wait also ends offline or after a timeout. It never restarts. */
function useHasFinishedLoading(session) {
    const hasDocuments = useStore(session.store, hasCollections);
    const hasProfile = useStore(useAccount().store, ({ profile }) => profile !== null);
    const { isStale } = useCloudStatus();
    const [hasFinished, setHasFinished] = useState(false);
    const hasTimedOut = useDelayedFlag(!hasFinished, STALE_TIMEOUT_MS);

    if (!hasFinished && ((hasDocuments && hasProfile) || isStale || hasTimedOut)) {
        setHasFinished(true);
    }
    return hasFinished;
}

function SessionProvider({ session, children }) {
    const hasNetwork = useStore(session.store, ({ documents }) => Boolean(documents.network?.[0]));
    const hasFinishedLoading = useHasFinishedLoading(session);

    useEffect(() => session.open(), [session]);

    if (!hasNetwork || !hasFinishedLoading) {
        return <LoadingScreen />;
    }
    return (
        <NetworkSessionContext value={session}>
            <SheetProvider>{children}</SheetProvider>
        </NetworkSessionContext>
    );
}

/**
 * Opens a network, which connects its links, and provides it to the network hooks. `children` mount once the cache or
 * the server has supplied every collection and the profile, so that no screen takes missing data for none.
 */
export function NetworkProvider({ networkId, children }) {
    const { store, getNetworkSession } = useAccount();
    const session = useStore(store, () => getNetworkSession(networkId));
    const isListLive = useStore(store, ({ cloudState }) => cloudState === 'live');

    if (session) {
        return <SessionProvider session={session}>{children}</SessionProvider>;
    }
    if (isListLive) {
        return (
            <NotFoundScreen title="This network isn’t available" message="It was deleted, or you’re not a member." />
        );
    }
    return <LoadingScreen />;
}
