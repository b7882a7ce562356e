import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { createStore } from 'zustand';
import { selectLinkStatus } from '../../services/links/linkStatus';
import { createTaskQueue } from '../../services/scheduling';
import { getPreferences } from '../../services/session/preferences';
import { createNotifications } from './createNotifications';
import { hubAlertRecordSchema, updateHubAlertRecord } from './hubAlertRecord';

const recordsSchema = z.record(z.string(), hubAlertRecordSchema);
const monitorsBySession = new WeakMap();

function createAlertMonitor({ account, session, push }) {
    const { networkId, items } = session;
    // Under the network's prefix, so that it is erased with the network.
    const cacheEntryName = `networks/${networkId}/alertRecords`;
    const store = createStore(() => ({ recordsByHubId: {} }));
    const enqueueTask = createTaskQueue();

    async function loadRecords() {
        store.setState({ recordsByHubId: (await account.cache.readEntry(cacheEntryName, recordsSchema)) ?? {} });
    }

    async function saveRecord(hubId, record) {
        const previous = store.getState().recordsByHubId;
        const recordsByHubId = replaceEqualDeep(previous, { ...previous, [hubId]: record });
        if (recordsByHubId !== previous) {
            store.setState({ recordsByHubId });
            await account.cache.writeEntry(cacheEntryName, recordsByHubId);
        }
    }

    async function sendNotifications(alerts) {
        if (alerts.length === 0 || (await push.getPermission()) !== 'granted') {
            return;
        }
        const { profile, networkSessions } = account.store.getState();
        const networkName = networkSessions.length > 1 && session.store.getState().documents.network?.[0]?.name;
        const getResource = (resourceId) => items.getItem('resources', resourceId);
        const options = { networkId, getResource, preferences: getPreferences(profile) };
        for (const { title, body, path } of createNotifications(alerts, options)) {
            await push.send(account.userId, networkName ? `${networkName}: ${title}` : title, body, { path });
        }
    }

    async function checkHubs(isProbedOnline) {
        for (const hub of session.store.getState().documents.hubs ?? []) {
            const link = selectLinkStatus(session.store.getState(), hub.id);
            const alerts = items.listItems('alerts').filter(({ hubId }) => hubId === hub.id);
            const observation = { hub, link, alerts, isProbedOnline, nowMs: Date.now() };
            const { record, newAlerts } = updateHubAlertRecord(observation, store.getState().recordsByHubId[hub.id]);
            // Sending first means that a failure repeats a notification instead of losing it.
            await sendNotifications(newAlerts);
            await saveRecord(hub.id, record);
        }
    }

    async function markOutageRead(hubId) {
        const record = store.getState().recordsByHubId[hubId];
        await saveRecord(hubId, { ...record, outageAlert: { ...record.outageAlert, isRead: true } });
    }

    enqueueTask(loadRecords);

    return {
        store,
        markOutageRead: (hubId) => enqueueTask(() => markOutageRead(hubId)),

        /** Notifies the user of the alerts that the hubs have sent since the last check. */
        checkAlerts: () => enqueueTask(() => checkHubs(false)),

        /** Connects to each hub first, and so also finds the gateways that are unreachable. */
        async pollHubs() {
            await session.probeLinks();
            await enqueueTask(() => checkHubs(account.store.getState().cloudState === 'live'));
        },
    };
}

/** Returns the one monitor of a network `session`, which the screens and the background task share. */
export function getAlertMonitor({ account, session, push }) {
    if (!monitorsBySession.has(session)) {
        monitorsBySession.set(session, createAlertMonitor({ account, session, push }));
    }
    return monitorsBySession.get(session);
}

export async function pollAllNetworks(account, push) {
    const sessions = account.store.getState().networkSessions ?? [];
    await Promise.all(sessions.map((session) => getAlertMonitor({ account, session, push }).pollHubs()));
}
