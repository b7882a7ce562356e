import { router } from 'expo-router';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNetwork } from '../../../hooks/useNetwork';
import { useNow } from '../../../hooks/useNow';
import { formatTime, formatTimestamp } from '../../../utils/formatTime';
import { getEntryKey } from './historyEntries';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { HistoryRow } from './HistoryRow';
import { useResourceHistory } from './useResourceHistory';

const RECENT_ENTRY_COUNT = 3;

/** Returns "17:47" for today, and otherwise "Thu 17:47". */
function formatEntryTime(timeMs, nowMs) {
    const [timestamp, time] = [formatTimestamp(timeMs, nowMs), formatTime(timeMs)];
    return timestamp === time ? time : `${timestamp} ${time}`;
}

export function RecentHistory({ resource }) {
    const { getPath } = useNetwork();
    const history = useResourceHistory(resource, RECENT_ENTRY_COUNT);
    const nowMs = useNow();
    const hasEntries = history.entries.length > 0;

    return (
        <>
            <SectionHeader
                title="History"
                actionLabel={hasEntries && 'See all'}
                onAction={() => router.push(getPath(`resources/${resource.id}/history`))}
            />
            {!hasEntries && <HistoryPlaceholder history={history} hubId={resource.hubId} />}
            <ListGroup>
                {history.entries.map((entry) => (
                    <HistoryRow
                        key={getEntryKey(entry)}
                        entry={entry}
                        resource={resource}
                        time={formatEntryTime(entry.at, nowMs)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
