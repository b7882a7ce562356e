import { ErrorState } from '../../../components/ErrorState';
import { Note } from '../../../components/Note';
import { SkeletonList } from '../../../components/SkeletonList';

/** The end of a paged list. `history` is the result of `useHubPages`. */
export function HistoryFooter({ history }) {
    if (history.isFetchNextPageError) {
        return (
            <ErrorState
                isCompact
                title="Couldn’t load earlier changes"
                error={history.error}
                onRetry={history.loadMore}
            />
        );
    }
    return history.hasNextPage ? <SkeletonList rowCount={1} /> : <Note isCentered>No earlier changes.</Note>;
}
