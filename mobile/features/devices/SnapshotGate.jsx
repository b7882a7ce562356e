import { EmptyState } from '../../components/EmptyState';
import { WifiOff } from '../../components/icons';
import { SkeletonGrid } from '../../components/SkeletonGrid';
import { useLink } from '../../hooks/useLink';

/** Renders `children` once a hub has sent its resources. Until then, a missing resource may still exist. */
export function SnapshotGate({ skeleton = <SkeletonGrid />, children }) {
    const { state, hasSnapshot, retry } = useLink();
    if (hasSnapshot) {
        return children;
    }
    if (state !== 'offline') {
        return skeleton;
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
