import { StyleSheet } from 'react-native';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { ListScreen } from '../../../components/ListScreen';
import { PageHeader } from '../../../components/PageHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useResource } from '../../../hooks/useResource';
import { formatTime } from '../../../utils/formatTime';
import { MissingResourceScreen } from '../MissingResourceScreen';
import { getEntryKey, groupEntriesByDay } from './historyEntries';
import { HistoryFooter } from './HistoryFooter';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { HistoryRow } from './HistoryRow';
import { useResourceHistory } from './useResourceHistory';

const PAGE_SIZE = 30;

function HistoryList({ resource }) {
    const history = useResourceHistory(resource, PAGE_SIZE);
    const nowMs = useNow();

    const renderRow = ({ item: { entry, dayTitle, isFirst, isLast }, index }) => (
        <>
            {isFirst && <SectionHeader title={dayTitle} style={[styles.day, index > 0 && styles.laterDay]} />}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
                <HistoryRow entry={entry} resource={resource} time={formatTime(entry.at)} />
            </ListGroupItem>
        </>
    );

    return (
        <ListScreen
            header={<PageHeader title="History" subtitle={resource.name} />}
            data={groupEntriesByDay(history.entries, nowMs)}
            keyExtractor={({ entry }) => getEntryKey(entry)}
            renderItem={renderRow}
            ItemSeparatorComponent={null}
            ListEmptyComponent={<HistoryPlaceholder history={history} hubId={resource.hubId} isFullScreen />}
            ListFooterComponent={history.entries.length > 0 ? <HistoryFooter history={history} /> : null}
            onEndReached={history.isFetchNextPageError ? undefined : history.loadMore}
        />
    );
}

export function ResourceHistoryScreen({ resourceId }) {
    const resource = useResource(resourceId);
    return resource ? <HistoryList resource={resource} /> : <MissingResourceScreen />;
}

const styles = StyleSheet.create({
    day: { marginBottom: spacing.gap },
    laterDay: { marginTop: spacing.card },
});
