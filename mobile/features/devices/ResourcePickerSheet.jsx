import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Search } from '../../components/icons';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SkeletonList } from '../../components/SkeletonList';
import { spacing } from '../../constants/theme';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubItems } from '../../hooks/useHubItems';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { matchesSearch } from '../../utils/search';
import { groupByZone } from '../zones/zoneMembership';
import { describeStatus } from './describeStatus';
import { getCategoryAppearance, getResourceAppearance } from './resourceAppearance';
import { SnapshotGate } from './SnapshotGate';
import { compareResources } from './useResourceIds';

function createRows(resources, zones, query) {
    return groupByZone(resources, zones).flatMap(({ zone, resources: zoneResources }) =>
        zoneResources
            .filter(({ name, category }) =>
                matchesSearch(query, name, zone.name, getCategoryAppearance(category).label),
            )
            .map((resource, index, matches) => ({
                resource,
                zone,
                isFirst: index === 0,
                isLast: index === matches.length - 1,
            })),
    );
}

/** Picks one resource and closes. With `selectedIds` it shows check rows, and `onSelect` toggles one. */
export function ResourcePickerSheet({
    isOpen,
    onClose,
    title = 'Choose a device',
    subtitle,
    filter = () => true,
    selectedIds,
    emptyMessage = 'None of your devices can do this.',
    onSelect,
}) {
    const resources = useHubItems('resources');
    const zones = useCloudDocuments('zones');
    const { temperatureUnit } = usePreferences();
    const nowMs = useNow();
    const [query, setQuery] = useState('');
    const candidates = resources.filter(filter).sort(compareResources);

    function closeSheet() {
        setQuery('');
        onClose();
    }

    function selectResource(resource) {
        closeSheet();
        onSelect(resource);
    }

    function renderRow({ item: { resource, zone, isFirst, isLast } }) {
        const rowProps = {
            ...getResourceAppearance(resource),
            title: resource.name,
            subtitle: describeStatus(resource, { temperatureUnit, nowMs }),
        };
        return (
            <>
                {isFirst && <SectionHeader title={zone.name} style={styles.section} />}
                <ListGroupItem isFirst={isFirst} isLast={isLast}>
                    {selectedIds ? (
                        <CheckRow
                            {...rowProps}
                            isChecked={selectedIds.includes(resource.id)}
                            onChange={() => onSelect(resource)}
                        />
                    ) : (
                        <ListRow {...rowProps} onPress={() => selectResource(resource)} />
                    )}
                </ListGroupItem>
            </>
        );
    }

    const listProps = {
        data: createRows(candidates, zones, query),
        keyExtractor: ({ resource }) => resource.id,
        renderItem: renderRow,
        ListEmptyComponent: (
            <SnapshotGate skeleton={<SkeletonList />}>
                <Banner
                    icon={Search}
                    title={candidates.length === 0 ? emptyMessage : 'No device matches your search.'}
                    style={styles.section}
                />
            </SnapshotGate>
        ),
    };

    return (
        <Sheet
            isOpen={isOpen}
            onClose={closeSheet}
            title={title}
            subtitle={subtitle}
            listProps={listProps}
            footer={selectedIds && <Button label="Done" onPress={closeSheet} />}
        >
            {candidates.length > 0 && <SearchField label="Search devices" onChangeText={setQuery} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    section: { marginTop: spacing.card, marginBottom: spacing.small },
});
