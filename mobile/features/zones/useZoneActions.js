import { useCloud } from '../../hooks/useCloud';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useNetwork } from '../../hooks/useNetwork';
import { getZoneAppearance } from './zoneIcons';

export function useZoneActions() {
    const { networkId } = useNetwork();
    const { createDocumentId, writeDocuments } = useCloud();
    const zones = useCloudDocuments('zones');

    function createWrite(zone) {
        const data = { networkId, name: zone.name, order: zone.order, icon: getZoneAppearance(zone).value };
        return { collection: 'zones', id: zone.id, data };
    }

    /** Updates a zone, or appends one that has no `id` yet. */
    function saveZone(zone) {
        const nextOrder = Math.max(-1, ...zones.map(({ order }) => order)) + 1;
        return writeDocuments([createWrite({ id: createDocumentId(), order: nextOrder, ...zone })]);
    }

    function saveOrder(orderedZones) {
        return writeDocuments(
            orderedZones.flatMap((zone, order) => (zone.order === order ? [] : createWrite({ ...zone, order }))),
        );
    }

    function deleteZone({ id }) {
        return writeDocuments([{ collection: 'zones', id, data: null }]);
    }

    return { saveZone, saveOrder, deleteZone };
}
