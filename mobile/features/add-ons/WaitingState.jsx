import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Hourglass, WifiOff } from '../../components/icons';
import { Note } from '../../components/Note';
import { SkeletonList } from '../../components/SkeletonList';

/** Stands in for what a hub has not reported yet. `message` says what is happening while the hub can be reached. */
export function WaitingState({ isOffline, message }) {
    if (isOffline) {
        return (
            <EmptyState
                icon={WifiOff}
                isInactive
                title="Nothing to show yet"
                message="This fills in once your home can be reached."
            />
        );
    }
    return (
        <Column>
            <Note icon={Hourglass}>{message}</Note>
            <SkeletonList rowCount={4} />
        </Column>
    );
}
