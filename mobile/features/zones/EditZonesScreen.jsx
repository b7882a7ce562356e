import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { LayoutGrid, Plus } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { ScreenFrame } from '../../components/ScreenFrame';
import { spacing } from '../../constants/theme';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { describeZoneDeletion } from './describeZoneDeletion';
import { useZoneActions } from './useZoneActions';
import { useZoneOrder } from './useZoneOrder';
import { ZoneEditRow } from './ZoneEditRow';
import { ZoneFormSheet } from './ZoneFormSheet';

export function EditZonesScreen() {
    const { canEdit, editDisabledReason } = useNetwork();
    const savedZones = useCloudDocuments('zones');
    const memberships = useCloudDocuments('memberships');
    const { zones, moveZone } = useZoneOrder(savedZones);
    const { deleteZone } = useZoneActions();
    const resourceZoneIds = useHubSelector('resources', (resources) => resources.map(({ zoneId }) => zoneId));
    const { hasSnapshot } = useLink();
    const formSheet = useSheet();
    const deleteSheet = useSheet();
    // The list's default gesture would also capture the horizontal swipe that goes back.
    const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.small, spacing.small]), []);
    const countDevices = (zone) => (hasSnapshot ? resourceZoneIds.filter((zoneId) => zoneId === zone.id).length : null);

    const renderZone = ({ item: zone, index }) => (
        <ZoneEditRow
            zone={zone}
            deviceCount={countDevices(zone)}
            isDisabled={!canEdit}
            onEdit={() => formSheet.open(zone)}
            onDelete={() =>
                deleteSheet.open({ zone, message: describeZoneDeletion(zone, countDevices(zone), memberships) })
            }
            onMove={(offset) => moveZone(index, index + offset)}
        />
    );
    const emptyState = (
        <EmptyState
            icon={LayoutGrid}
            title="No zones yet"
            message="A zone groups the devices of a room, a floor or the garden."
        />
    );

    return (
        <>
            <ScreenFrame
                header={<PageHeader title="Edit zones" subtitle={zones.length > 1 && 'Drag the handles to reorder'} />}
                footer={
                    <Button
                        label="Add a zone"
                        icon={Plus}
                        disabledReason={editDisabledReason}
                        onPress={formSheet.open}
                    />
                }
                renderContent={(contentStyle) => (
                    <ReorderableList
                        data={zones}
                        keyExtractor={({ id }) => id}
                        renderItem={renderZone}
                        onReorder={({ from, to }) => moveZone(from, to)}
                        panGesture={panGesture}
                        ListEmptyComponent={emptyState}
                        contentContainerStyle={contentStyle}
                    />
                )}
            />
            <ZoneFormSheet {...formSheet.sheetProps} zone={formSheet.value} />
            <ConfirmSheet
                {...deleteSheet.sheetProps}
                title={`Delete ${deleteSheet.value?.zone.name}?`}
                message={deleteSheet.value?.message}
                confirmLabel="Delete zone"
                isDestructive
                onConfirm={() => deleteZone(deleteSheet.value.zone)}
            />
        </>
    );
}
