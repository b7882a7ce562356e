import { useState } from 'react';
import { ListGroupItem } from '../../components/ListGroupItem';
import { Note } from '../../components/Note';
import { SkeletonList } from '../../components/SkeletonList';
import { colors, spacing } from '../../constants/theme';
import { compareNames } from '../../utils/compareNames';
import { formatCount } from '../../utils/formatText';
import { matchesSearch } from '../../utils/search';
import { SnapshotGate } from '../devices/SnapshotGate';
import { useZoneNames } from '../zones/useZoneNames';
import { getZoneIcon } from '../zones/zoneIcons';
import { AccessLevelRow } from './AccessLevelRow';
import { getAccessLevel, selectGrantItems, setAccessLevel } from './accessLevels';
import { ResourceAccessRow } from './ResourceAccessRow';

const MIN_SEARCHABLE_COUNT = 12;
const ZONE_LEVELS = ['none', 'view', 'control'];

/** Returns the `listProps` of the access sheet: one row for each zone or device whose level can be chosen. */
export function useAccessList({ grant, initialGrant, home, isDisabled, onChange }) {
    const getZoneName = useZoneNames();
    const [searchText, setSearchText] = useState('');
    const isZoneList = grant.accessMode === 'zones';
    const hasLevels = grant.accessMode !== 'all' || grant.canControl;
    const items = hasLevels ? selectGrantItems(grant, home) : [];

    // Ranked by the saved grant, so that a row does not move when its level changes.
    const getRank = ({ id }) => (initialGrant.resourceIds.includes(id) ? 0 : 1);

    function listMatchingResources() {
        return items
            .map((resource) => ({ ...resource, zoneName: getZoneName(resource.zoneId) }))
            .filter(({ name, zoneName }) => matchesSearch(searchText, name, zoneName))
            .sort(
                (first, second) =>
                    getRank(first) - getRank(second) ||
                    compareNames(first.zoneName, second.zoneName) ||
                    compareNames(first.name, second.name),
            );
    }

    const data = isZoneList ? items : listMatchingResources();

    function renderItem({ item, index }) {
        const level = getAccessLevel(grant, item.id);
        const levelProps = {
            level,
            isDisabled,
            onChange: (nextLevel) => onChange(setAccessLevel(grant, item.id, nextLevel)),
        };
        return (
            <ListGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
                {isZoneList ? (
                    <AccessLevelRow
                        icon={getZoneIcon(item)}
                        color={level === 'none' ? colors.mutedText : colors.accentText}
                        title={item.name}
                        subtitle={formatCount(
                            home.resources.filter(({ zoneId }) => zoneId === item.id).length,
                            'device',
                        )}
                        levels={ZONE_LEVELS}
                        {...levelProps}
                    />
                ) : (
                    <ResourceAccessRow
                        resourceId={item.id}
                        zoneName={item.zoneName}
                        canHide={grant.accessMode === 'resources'}
                        {...levelProps}
                    />
                )}
            </ListGroupItem>
        );
    }

    const emptyMessage =
        items.length > 0
            ? 'No device has that name.'
            : `There are no ${isZoneList ? 'zones' : 'devices'} to choose from yet.`;
    const emptyNote = <Note isCentered>{emptyMessage}</Note>;
    const emptyState = isZoneList ? emptyNote : <SnapshotGate skeleton={<SkeletonList />}>{emptyNote}</SnapshotGate>;

    return {
        isSearchable: !isZoneList && items.length >= MIN_SEARCHABLE_COUNT,
        setSearchText,
        listProps: {
            data,
            renderItem,
            ListHeaderComponentStyle: { marginBottom: spacing.small },
            ListEmptyComponent: hasLevels ? emptyState : null,
        },
    };
}
