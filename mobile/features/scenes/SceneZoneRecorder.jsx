import { SECOND_MS } from '@ingle/domain/durations';
import { useEffect } from 'react';
import { useHubs } from '../../hooks/useHubs';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { createRetryingTask } from '../../services/scheduling';
import { useServices } from '../../services/ServicesContext';
import { listResourceZoneUpdates } from './resourceZones';
import { useScenes } from './useScenes';

// A remote phone hears of a move up to a second late, and would otherwise undo what the owner's other phone wrote.
export const WRITE_DELAY_MS = 2 * SECOND_MS;

function ActiveRecorder({ connectedHubIds }) {
    const { cloud } = useServices();
    const { networkId } = useNetwork();
    const { scenes } = useScenes();
    const updates = useHubSelector('resources', (resources) =>
        listResourceZoneUpdates(
            scenes,
            resources.filter(({ hubId }) => connectedHubIds.includes(hubId)),
        ),
    );

    useEffect(() => {
        if (updates.length === 0) {
            return undefined;
        }
        // A merge cannot overwrite an edit that this phone has not received yet.
        const writes = updates.map(({ id, ...data }) => ({
            path: `networks/${networkId}/scenes/${id}`,
            data,
            isMerge: true,
        }));
        const task = createRetryingTask(() => cloud.commitWrites(writes));
        task.start(WRITE_DELAY_MS);
        return task.stop;
    }, [cloud, networkId, updates]);

    return null;
}

/** Keeps `resourceZones` current in the scenes that span sites. Only the owner's app sees the zones of every site. */
export function SceneZoneRecorder() {
    const { canEdit } = useNetwork();
    const connectedHubIds = useHubs()
        .gateways.filter(({ link }) => link.state === 'local' || link.state === 'remote')
        .map(({ id }) => id);

    return canEdit && connectedHubIds.length > 1 ? <ActiveRecorder connectedHubIds={connectedHubIds} /> : null;
}
