import { Plus } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useHubs } from '../../../hooks/useHubs';
import { useSheet } from '../../../hooks/useSheet';
import { showToast } from '../../../utils/toast';
import { ResourcePickerSheet } from '../../devices/ResourcePickerSheet';
import { DeviceItemRow } from './DeviceItemRow';
import { DeviceItemSheet } from './DeviceItemSheet';
import { useThermostatOutputIds } from './useThermostatOutputIds';

/**
 * Lists and edits the actions or the conditions of an editor, as `itemType` describes them. `hubId` limits the
 * devices to one site. `header` goes above the list, and `children` are further rows.
 */
export function DeviceItemSection({ title, itemType, items, onChange, hubId, errorMessage, header, children }) {
    const { hubs } = useHubs();
    const outputIds = useThermostatOutputIds();
    const pickerSheet = useSheet();
    const itemSheet = useSheet();
    const { index: editedIndex, item: editedItem, isDirty } = itemSheet.value ?? {};
    const siteName = hubs.length > 1 && hubs.find(({ id }) => id === hubId)?.siteName;

    function isSelectable(resource) {
        const isRefused = itemType.sendsCommands && outputIds.includes(resource.id);
        return !isRefused && (!hubId || resource.hubId === hubId) && itemType.listReferences(resource).length > 0;
    }

    function openPicker() {
        if (items.length < itemType.maxCount) {
            pickerSheet.open();
        } else {
            showToast(`${itemType.maxCount} is the most you can add. Remove one first.`);
        }
    }

    function removeItem(removedIndex) {
        onChange(items.filter((_, index) => index !== removedIndex));
        itemSheet.close();
    }

    function saveItem() {
        const nextItems = [...items];
        nextItems[editedIndex ?? items.length] = editedItem;
        onChange(nextItems.filter((item) => item === editedItem || !itemType.isReplacedBy(item, editedItem)));
        itemSheet.close();
    }

    return (
        <>
            <SectionHeader
                title={title}
                actionLabel={items.length > 0 ? itemType.addLabel : undefined}
                onAction={openPicker}
            />
            {header}
            <ListGroup>
                {items.map((item, index) => (
                    <DeviceItemRow
                        key={index}
                        itemType={itemType}
                        item={item}
                        onEdit={() => itemSheet.open({ index, item })}
                        onRemove={() => removeItem(index)}
                    />
                ))}
                {items.length === 0 && (
                    <ListRow icon={Plus} title={itemType.addLabel} subtitle={itemType.addHint} onPress={openPicker} />
                )}
                {children}
            </ListGroup>
            <InlineError message={errorMessage} />
            <ResourcePickerSheet
                {...pickerSheet.sheetProps}
                title={itemType.pickerTitle}
                subtitle={siteName ? `A rule stays within one site: ${siteName}` : undefined}
                filter={isSelectable}
                onSelect={(resource) => itemSheet.open({ item: itemType.createItem(resource) })}
            />
            {editedItem && (
                <DeviceItemSheet
                    {...itemSheet.sheetProps}
                    itemType={itemType}
                    item={editedItem}
                    isDirty={isDirty}
                    onChange={(item) => itemSheet.open({ index: editedIndex, item, isDirty: true })}
                    onDone={saveItem}
                    onRemove={editedIndex === undefined ? undefined : () => removeItem(editedIndex)}
                />
            )}
        </>
    );
}
