import { EmptyState } from '../../components/EmptyState';
import { WifiOff } from '../../components/icons';
import { SkeletonGrid } from '../../components/SkeletonGrid';
import { useLink } from '../../hooks/useLink';

/** Renders `children`, an empty state, once each hub that can be reached has sent its resources. */
export function SnapshotGate({ skeleton = <SkeletonGrid />, children }) {
    const { isLoading, hasSnapshot, retry } = useLink();
    if (isLoading) {
        return skeleton;
    }
    if (hasSnapshot) {
        return children;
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
