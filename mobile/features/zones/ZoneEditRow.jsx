import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { GripVertical, Pencil, Trash2 } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { colors, sizes, spacing } from '../../constants/theme';
import { playHaptic } from '../../utils/haptics';
import { describeDeviceCount } from './describeHome';
import { getZoneIcon } from './zoneIcons';

const MOVE_ACTIONS = [
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
];

export function ZoneEditRow({ zone, deviceCount, isDisabled, onEdit, onDelete, onMove }) {
    const startDrag = useReorderableDrag();

    function handleDragStart() {
        playHaptic('selection');
        startDrag();
    }

    return (
        <Card style={styles.card}>
            <Pressable
                role="button"
                aria-label={`Reorder ${zone.name}`}
                accessibilityActions={isDisabled ? [] : MOVE_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
                disabled={isDisabled}
                onPressIn={handleDragStart}
                style={styles.handle}
            >
                <GripVertical size={sizes.icon} color={colors.mutedText} />
            </Pressable>
            <ListRow
                aria-label={`Edit ${zone.name}`}
                icon={getZoneIcon(zone)}
                title={zone.name}
                subtitle={deviceCount !== null && describeDeviceCount(deviceCount)}
                indicator={<Pencil size={sizes.smallIcon} color={colors.mutedText} />}
                isDisabled={isDisabled}
                onPress={onEdit}
                style={styles.row}
            />
            <IconButton
                variant="plain"
                icon={Trash2}
                label={`Delete ${zone.name}`}
                isDisabled={isDisabled}
                onPress={onDelete}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 0,
        padding: 0,
        paddingRight: spacing.tiny,
        marginBottom: spacing.small,
    },
    handle: { width: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    row: { flex: 1, marginRight: spacing.small },
});
