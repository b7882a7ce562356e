import { EmptyState } from '../../components/EmptyState';
import { Unplug } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { goBack } from '../../utils/navigation';
import { SnapshotGate } from './SnapshotGate';

export function MissingResourceScreen() {
    return (
        <Screen header={<PageHeader title="Device" />}>
            <SnapshotGate skeleton={<SkeletonList />}>
                <EmptyState
                    icon={Unplug}
                    isInactive
                    title="This device isn’t here"
                    message="It was removed, or it isn’t shared with you right now."
                    actionLabel="Go back"
                    onAction={goBack}
                />
            </SnapshotGate>
        </Screen>
    );
}
