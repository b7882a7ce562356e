import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { AlertNotifier } from './AlertNotifier';
import { runAlertTask } from './alertTask';

const advanceClock = (durationMs) => runInAct(() => {}, durationMs);
const listTitles = (home) => home.services.push.messages.map(({ title }) => title);

async function renderNotifier(permission = 'granted') {
    const home = await createTestHome();
    const lock = await home.addDevice('lock', { name: 'Front door' });
    home.services.push.setPermission(permission);
    await renderScreen(home, <AlertNotifier />);

    async function reportBatteryLevels(percents) {
        for (const percent of percents) {
            await home.setValue(lock.id, 'battery', percent);
            await advanceClock(SECOND_MS);
        }
    }

    return { home, reportBatteryLevels };
}

test('battery levels 16, 14, 17, 13, a restart, 22, 14, 100, 14 notify exactly twice', async () => {
    const { home, reportBatteryLevels } = await renderNotifier();

    await reportBatteryLevels([16, 14, 17, 13]);
    screen.unmount();
    await runInAct(home.restartApp);
    await renderScreen(home, <AlertNotifier />);
    await reportBatteryLevels([22, 14, 100, 14]);

    expect(listTitles(home)).toEqual(['Low battery', 'Low battery']);
});

test('sends nothing for a type whose toggle is off', async () => {
    const { home, reportBatteryLevels } = await renderNotifier();
    await runInAct(() => home.getAccount().updatePreferences({ notifications: { lowBattery: false } }));

    await reportBatteryLevels([10]);

    expect(listTitles(home)).toEqual([]);
});

test('sends nothing without permission', async () => {
    const { home, reportBatteryLevels } = await renderNotifier('denied');

    await reportBatteryLevels([10]);

    expect(listTitles(home)).toEqual([]);
});

test('names the network when the account has several', async () => {
    const { home, reportBatteryLevels } = await renderNotifier();
    await runInAct(() => home.getAccount().createNetwork('Workshop'));

    await reportBatteryLevels([10]);

    expect(listTitles(home)).toEqual(['Home: Low battery']);
});

test('the background task sends an alert that was raised while the app was closed, once', async () => {
    const { home, reportBatteryLevels } = await renderNotifier();
    screen.unmount();
    await reportBatteryLevels([10]);
    await runInAct(home.restartApp);
    expect(listTitles(home)).toEqual([]);

    await runInAct(() => runAlertTask(home.services), SECOND_MS);
    await runInAct(() => runAlertTask(home.services), SECOND_MS);

    expect(listTitles(home)).toEqual(['Low battery']);
});

test('notifies once a gateway has been unreachable for an hour', async () => {
    const { home } = await renderNotifier();
    const gateway = { kind: 'gateway', publicKey: 'A'.repeat(43), siteName: 'Cabin', status: 'active' };
    await runInAct(() => home.cloud.setDocument(`networks/${home.networkId}/hubs/gateway1`, gateway));
    await advanceClock(59 * MINUTE_MS);
    expect(listTitles(home)).toEqual([]);

    await advanceClock(20 * MINUTE_MS);

    expect(listTitles(home)).toEqual(['Gateway unreachable']);
});
