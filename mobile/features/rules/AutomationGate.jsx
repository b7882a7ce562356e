import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SearchX } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { useLink } from '../../hooks/useLink';
import { goBack } from '../../utils/navigation';
import { SnapshotGate } from '../devices/SnapshotGate';

/**
 * Calls `renderScreen(document)` from when the devices of a scene or rule have first loaded. With `keepsDeleted`, a
 * document that is deleted meanwhile stays on screen, so that an editor does not lose its draft.
 */
export function AutomationGate({ noun, document, keepsDeleted, renderScreen }) {
    const { hasSnapshot, isLoading } = useLink();
    const [firstDocument, setFirstDocument] = useState(null);
    if (!firstDocument && document && hasSnapshot && !isLoading) {
        setFirstDocument(document);
    }

    const shownDocument = document ?? (keepsDeleted && firstDocument);
    if (firstDocument && shownDocument) {
        return renderScreen(shownDocument);
    }
    return (
        <Screen header={<PageHeader />}>
            <SnapshotGate skeleton={<SkeletonList />}>
                <EmptyState
                    icon={SearchX}
                    isInactive
                    title={`This ${noun} isn’t here`}
                    message="It may have been deleted, or it isn’t shared with you."
                    actionLabel="Go back"
                    onAction={goBack}
                />
            </SnapshotGate>
        </Screen>
    );
}
