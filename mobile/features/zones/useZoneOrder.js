import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { showErrorToast } from '../../utils/toast';
import { useZoneActions } from './useZoneActions';

/** Shows a move at once, until the server's next version of `savedZones` arrives or the write fails. */
export function useZoneOrder(savedZones) {
    const { saveOrder } = useZoneActions();
    const [draft, setDraft] = useState(null);
    const zones = draft?.savedZones === savedZones ? draft.zones : savedZones;

    async function moveZone(fromIndex, toIndex) {
        if (toIndex < 0 || toIndex >= zones.length) {
            return;
        }
        const reorderedZones = reorderItems(zones, fromIndex, toIndex);
        setDraft({ savedZones, zones: reorderedZones.map((zone, order) => ({ ...zone, order })) });
        try {
            await saveOrder(reorderedZones);
        } catch (error) {
            setDraft(null);
            showErrorToast(error);
        }
    }

    return { zones, moveZone };
}
