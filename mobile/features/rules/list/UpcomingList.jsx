import { getLocalTime } from '@ingle/domain/localTime';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { CalendarClock } from '../../../components/icons';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { ListScreen } from '../../../components/ListScreen';
import { PillGroup } from '../../../components/PillGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import { spacing } from '../../../constants/theme';
import { useHubItems } from '../../../hooks/useHubItems';
import { useHubNow } from '../../../hooks/useHubNow';
import { useNetwork } from '../../../hooks/useNetwork';
import { formatRelativeDay, getPhoneTimeZone } from '../../../utils/formatTime';
import { useStaticHome } from '../useStaticHome';
import { UpcomingChangeRow, UpcomingRunRow } from './UpcomingRow';
import { useUpcomingEvents } from './useUpcomingEvents';

const SOURCE_OPTIONS = [
    { value: 'all', label: 'Everything' },
    { value: 'rule', label: 'Rules' },
    { value: 'thermostat', label: 'Thermostats' },
];

const getSource = ({ ruleId }) => (ruleId ? 'rule' : 'thermostat');

function NoEvents({ isLoading, error, onRetry, onCreate }) {
    const { isOwner, editDisabledReason } = useNetwork();
    if (error) {
        return <ErrorState error={error} title="Couldn’t load what’s coming up" onRetry={onRetry} />;
    }
    if (isLoading) {
        return <SkeletonList />;
    }
    return (
        <EmptyState
            icon={CalendarClock}
            title="Nothing planned this week"
            message="Rules with a schedule and thermostat changes appear here."
            actionLabel={isOwner ? 'Create a rule' : undefined}
            disabledReason={editDisabledReason}
            onAction={onCreate}
        />
    );
}

/** Lists the next 7 days by day, each event in the time of its own site. */
export function UpcomingList({ header, rules, onCreate }) {
    const { events, isLoading, error, refetch } = useUpcomingEvents();
    const hubStatuses = useHubItems('hubStatus');
    const home = useStaticHome();
    const nowMs = useHubNow(events[0]?.hubId);
    const [source, setSource] = useState('all');
    const hasBothSources = new Set(events.map(getSource)).size > 1;
    const findRule = ({ ruleId }) => rules.find(({ id }) => id === ruleId);

    const rows = events
        .filter((event) => findRule(event) || home.getResource(event.resourceId))
        .filter((event) => !hasBothSources || source === 'all' || getSource(event) === source)
        .map((event) => {
            const timeZone = hubStatuses.find(({ id }) => id === event.hubId)?.timeZone ?? getPhoneTimeZone();
            return { ...event, timeZone };
        });
    const getLocalDate = (row) => row && getLocalTime(row.at, row.timeZone).localDate;

    function renderRow({ item: event, index }) {
        const isFirst = getLocalDate(rows[index - 1]) !== getLocalDate(event);
        return (
            <>
                {isFirst && (
                    <SectionHeader
                        title={formatRelativeDay(event.at, nowMs, event.timeZone)}
                        style={[styles.day, index > 0 && styles.laterDay]}
                    />
                )}
                <ListGroupItem isFirst={isFirst} isLast={getLocalDate(rows[index + 1]) !== getLocalDate(event)}>
                    {event.ruleId ? (
                        <UpcomingRunRow event={event} rule={findRule(event)} home={home} />
                    ) : (
                        <UpcomingChangeRow event={event} home={home} />
                    )}
                </ListGroupItem>
            </>
        );
    }

    const listHeader = (
        <>
            {error && <ErrorState isCompact error={error} title="This list may be out of date" onRetry={refetch} />}
            {hasBothSources && (
                <PillGroup label="Show" layout="scroll" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
            )}
        </>
    );
    return (
        <ListScreen
            header={header}
            hasTabBar
            isWide
            data={rows}
            keyExtractor={({ ruleId, resourceId, at }) => `${ruleId ?? resourceId}/${at}`}
            renderItem={renderRow}
            ItemSeparatorComponent={null}
            ListHeaderComponent={rows.length > 0 && (hasBothSources || error) ? listHeader : null}
            ListEmptyComponent={<NoEvents isLoading={isLoading} error={error} onRetry={refetch} onCreate={onCreate} />}
        />
    );
}

const styles = StyleSheet.create({
    day: { marginBottom: spacing.small },
    laterDay: { marginTop: spacing.card },
});
