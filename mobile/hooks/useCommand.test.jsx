import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Button, Text } from 'react-native';
import { OFFLINE_TIMEOUT_MS } from '../services/links/gatewayLink';
import { renderScreen } from '../testing/renderScreen';
import { addTestGateway } from '../testing/testGateway';
import { createTestHome, runInAct } from '../testing/testHome';
import { RELAY_CONNECT_MS } from '../testing/testPhone';
import { useCommand } from './useCommand';

const LOCK_MOVEMENT_MS = 3000;

function CommandButton({ resourceId, capability = 'onOff', value = true }) {
    const { sendCommand, getPendingValue, disabledReason } = useCommand(resourceId);
    return (
        <>
            <Button title="Send" onPress={() => sendCommand({ capability, value })} />
            <Text>{disabledReason ?? `pending=${getPendingValue(capability)}`}</Text>
        </>
    );
}

function pressSend(durationMs) {
    return runInAct(() => {
        fireEvent.press(screen.getByRole('button'));
    }, durationMs);
}

async function renderGatewaySwitch() {
    const home = await createTestHome();
    const gateway = await addTestGateway(home);
    const { id } = await runInAct(() => gateway.addSimulatedDevice('switch', { name: 'Pump' }));
    await renderScreen(home, <CommandButton resourceId={id} />);
    await runInAct(() => {}, RELAY_CONNECT_MS);
    return { gateway, isOn: () => home.getResource(id).state.onOff.on };
}

test('keeps a command pending while the link reconnects, and shows no success before it is confirmed', async () => {
    const { gateway, isOn } = await renderGatewaySwitch();
    await runInAct(() => gateway.setReachable(false));

    await pressSend();
    expect(screen.getByText('pending=true')).toBeOnTheScreen();
    expect(isOn()).toBe(false);

    await runInAct(() => gateway.setReachable(true), RELAY_CONNECT_MS);
    expect(screen.getByText('pending=undefined')).toBeOnTheScreen();
    expect(isOn()).toBe(true);
});

test('names the device when a command cannot be sent, and then disables the control', async () => {
    const { gateway } = await renderGatewaySwitch();
    await runInAct(() => gateway.setReachable(false));

    await pressSend(OFFLINE_TIMEOUT_MS);

    expect(screen.getByText(/^Pump: Can’t reach your gateway/)).toBeOnTheScreen();
    expect(screen.getByText(/^Controls come back/)).toBeOnTheScreen();
});

test.each([true, false])('unlocks only after a required biometric check, with isPassed=%s', async (isPassed) => {
    const home = await createTestHome();
    const lock = await home.addDevice('lock');
    await home.getAccount().updatePreferences({ requiresBiometricUnlock: true });
    home.services.biometrics.setResult(isPassed);
    await renderScreen(home, <CommandButton resourceId={lock.id} capability="lock" value={false} />);

    await pressSend(LOCK_MOVEMENT_MS);

    expect(home.getResource(lock.id).state.lock.locked).toBe(!isPassed);
});

test('asks for the biometric check while the profile has not arrived', async () => {
    const home = await createTestHome();
    const lock = await home.addDevice('lock');
    await home.restartWithoutSnapshots(/users/);
    await runInAct(() => home.cloud.setReachable(false));
    home.services.biometrics.setResult(false);
    await renderScreen(home, <CommandButton resourceId={lock.id} capability="lock" value={false} />);

    await pressSend(LOCK_MOVEMENT_MS);

    expect(home.getResource(lock.id).state.lock.locked).toBe(true);
});

test('a report renders only the control of its own resource', async () => {
    const home = await createTestHome();
    const resourceIds = [(await home.addDevice('switch')).id, (await home.addDevice('switch')).id];
    const handleRender = jest.fn();
    const controls = resourceIds.map((id) => (
        <Profiler key={id} id={id} onRender={handleRender}>
            <CommandButton resourceId={id} />
        </Profiler>
    ));
    await renderScreen(home, controls);
    handleRender.mockClear();

    await home.setValue(resourceIds[0], 'onOff', true);

    expect(handleRender.mock.calls.map(([id]) => id)).toEqual([resourceIds[0]]);
});
