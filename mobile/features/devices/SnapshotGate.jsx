import { EmptyState } from '../../components/EmptyState';
import { Router, WifiOff } from '../../components/icons';
import { SkeletonGrid } from '../../components/SkeletonGrid';
import { useHubs } from '../../hooks/useHubs';
import { useLink } from '../../hooks/useLink';

/** Renders `children`, an empty state, once each hub that can be reached has sent its resources. */
export function SnapshotGate({ skeleton = <SkeletonGrid />, children }) {
    const { isLoading, hasSnapshot, retry } = useLink();
    const { gateways, embeddedHub } = useHubs();
    if (isLoading) {
        return skeleton;
    }
    if (hasSnapshot) {
        return children;
    }
    if (gateways.length === 0 && embeddedHub?.link.errorCode === 'HUB_ON_OTHER_PHONE') {
        const message = 'Devices appear here once they have moved to a gateway.';
        return <EmptyState icon={Router} isInactive title="Nothing to show yet" message={message} />;
    }
    return (
        <EmptyState
            icon={WifiOff}
            isInactive
            title="Nothing to show yet"
            message="Devices appear here once this phone has reached your home."
            actionLabel="Try again"
            onAction={retry}
        />
    );
}
