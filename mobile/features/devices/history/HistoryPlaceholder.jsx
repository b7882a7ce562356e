import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { History } from '../../../components/icons';
import { SkeletonList } from '../../../components/SkeletonList';
import { colors } from '../../../constants/theme';
import { useLink } from '../../../hooks/useLink';
import { useNetwork } from '../../../hooks/useNetwork';

function HistoryMessage({ isFullScreen, ...content }) {
    return isFullScreen ? (
        <EmptyState icon={History} isInactive {...content} />
    ) : (
        <Banner icon={History} color={colors.mutedText} {...content} />
    );
}

/** The loading, offline, error or empty state of a `history` that has no entries. */
export function HistoryPlaceholder({ history, hubId, isFullScreen }) {
    const { hasFullAccess } = useNetwork();
    const link = useLink(hubId);

    if (history.data) {
        const message = hasFullAccess
            ? 'Changes appear here, with who or what made them.'
            : 'What you do with this device appears here.';
        return <HistoryMessage isFullScreen={isFullScreen} title="Nothing yet" message={message} />;
    }
    if (link.state === 'offline') {
        return (
            <HistoryMessage
                isFullScreen={isFullScreen}
                title="History is kept at home"
                message="It comes back once you’re connected."
            />
        );
    }
    return history.error ? (
        <ErrorState
            isCompact={!isFullScreen}
            title="Couldn’t load the history"
            error={history.error}
            onRetry={history.refetch}
        />
    ) : (
        <SkeletonList />
    );
}
