import { MINUTE_MS } from '@ingle/domain/durations';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/ServicesContext';
import { getAlertMonitor, pollAllNetworks } from './alertMonitor';
import { ALERT_TASK_NAME } from './alertTask';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Turns the alerts of every network of the account into notifications, and opens the screen of a tapped one. */
export function AlertNotifier() {
    const { push, backgroundTasks } = useServices();
    const account = useAccount();
    const sessions = useStore(account.store, (state) => state.networkSessions);
    const isForeground = useStore(account.connectivity.store, (state) => state.isForeground);

    useEffect(() => {
        const unsubscribers = (sessions ?? []).flatMap((session) => {
            const { checkAlerts } = getAlertMonitor({ account, session, push });
            checkAlerts();
            return [session.items.subscribeToCollection('alerts', checkAlerts), session.store.subscribe(checkAlerts)];
        });
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [account, sessions, push]);

    // Only the open network stays connected, so the others are polled.
    useEffect(() => {
        if (!isForeground) {
            return undefined;
        }
        const pollNetworks = () => pollAllNetworks(account, push);
        pollNetworks();
        const interval = setInterval(pollNetworks, POLL_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [account, isForeground, push]);

    useEffect(() => {
        backgroundTasks.register(ALERT_TASK_NAME).catch(console.warn);
    }, [backgroundTasks]);

    // A notification can outlast the session of the user that it was for.
    useEffect(
        () =>
            push.onOpen(({ userId, path }) => userId === account.userId && router.navigate(path, { withAnchor: true })),
        [account, push],
    );

    return null;
}
