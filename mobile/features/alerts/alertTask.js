import { waitForState } from '../../services/scheduling';
import { STALE_TIMEOUT_MS } from '../../services/session/networkList';
import { pollAllNetworks } from './alertMonitor';

export const ALERT_TASK_NAME = 'poll-alerts';

/** The background task. The system may start it in a new process, in which no component is mounted. */
export async function runAlertTask({ sessionManager, push }) {
    if ((await push.getPermission()) !== 'granted') {
        return;
    }
    await sessionManager.start();
    const { account } = sessionManager.store.getState();
    if (account) {
        // The relay needs Firebase, so a probe that starts earlier would spend its timeout waiting for it.
        await waitForState(account.store, ({ cloudState }) => cloudState === 'live', STALE_TIMEOUT_MS);
        await pollAllNetworks(account, push);
    }
}
