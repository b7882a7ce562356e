import * as z from 'zod';

/** Serves each member the alerts that their grant covers, with their own read marks. */
export function createAlertsFeature({ alerts, registry, storage, sessions }) {
    const readSequencesByUserId = new Map(
        storage.listDocuments('alertReadMarks').map(({ id, sequence }) => [id, sequence]),
    );
    const isRead = (alert, { userId }) => alert.sequence <= (readSequencesByUserId.get(userId) ?? 0);

    function isVisible(alert, viewer) {
        if (alert.resourceId === null) {
            // A phone is not told about itself.
            return viewer.isOwner && alert.details.publicKey !== viewer.publicKey;
        }
        // Past alerts are the household's history, which a partial grant does not show.
        const isInGrant = viewer.getAccess(registry.getResource(alert.resourceId)) !== 'none';
        return isInGrant && (viewer.hasFullAccess || alert.resolvedAt === null);
    }

    function getAlertItem(alertId, viewer) {
        const alert = alerts.getAlert(alertId);
        if (!alert || !isVisible(alert, viewer)) {
            return null;
        }
        // Text in the details may name or identify a resource outside a partial grant.
        const details = Object.entries(alert.details).filter(
            ([, value]) => viewer.hasFullAccess || typeof value === 'number',
        );
        return { ...alert, details: Object.fromEntries(details), isRead: isRead(alert, viewer) };
    }

    function markAlertsRead(params, viewer) {
        const unreadAlerts = alerts.listAlerts().filter((alert) => !isRead(alert, viewer));
        if (unreadAlerts.length > 0) {
            const { sequence } = unreadAlerts.at(-1);
            readSequencesByUserId.set(viewer.userId, sequence);
            storage.putDocument('alertReadMarks', { id: viewer.userId, sequence });
            unreadAlerts.forEach(({ id }) => sessions.markChanged('alerts', id));
        }
    }

    return {
        collections: { alerts: { listIds: () => alerts.listAlerts().map(({ id }) => id), getItem: getAlertItem } },
        requestHandlers: {
            markAlertsRead: { audience: 'member', schema: z.object({}), handleRequest: markAlertsRead },
        },
    };
}
