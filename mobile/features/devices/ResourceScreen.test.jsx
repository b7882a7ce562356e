import { IngleError } from '@ingle/domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { ResourceHistoryScreen } from './history/ResourceHistoryScreen';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { ResourceScreen } from './ResourceScreen';

jest.mock('expo-router', () => ({ useNavigation: () => ({ isFocused: () => false }) }));

async function renderDevice(model) {
    const home = await createTestHome();
    const { id } = await home.addDevice(model);
    await renderScreen(home, <ResourceScreen resourceId={id} />);
    return { getState: () => home.getResource(id).state };
}

function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    return runInAct(() => {});
}

function runAccessibilityAction(label, actionName) {
    return runInAct(() =>
        fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
}

test('sets the level through the accessibility action of the slider', async () => {
    const { getState } = await renderDevice('dimmer');

    await runAccessibilityAction('Brightness', 'increment');

    expect(getState()).toEqual({ onOff: { on: true }, level: { percent: 10 } });
});

test('unlocks through the accessibility action of the slide control', async () => {
    const { getState } = await renderDevice('lock');

    await runAccessibilityAction('Slide to unlock', 'activate');

    expect(getState().lock.locked).toBe(false);
});

test('unlocks on a double tap in VoiceOver', async () => {
    const { getState } = await renderDevice('lock');

    await runInAct(() => fireEvent(screen.getByLabelText('Slide to unlock'), 'accessibilityTap'));

    expect(getState().lock.locked).toBe(false);
});

test('shows a shade of white as selected after a colour', async () => {
    await renderDevice('colourLight');
    await pressControl('radio', 'Lavender');
    expect(screen.getByRole('radio', { name: 'Lavender' })).toBeChecked();

    await pressControl('radio', 'Warm white');

    expect(screen.getByRole('radio', { name: 'Warm white' })).toBeChecked();
});

test.each([
    ['fan', 'High', { fan: { mode: 'high' } }],
    ['keypad', 'Away', { keypad: { armMode: 'armedAway' } }],
])('sets the mode of a %s to %s', async (model, label, expectedState) => {
    const { getState } = await renderDevice(model);

    await pressControl('radio', label);

    expect(getState()).toMatchObject(expectedState);
});

test('sounds a siren only after confirmation', async () => {
    const { getState } = await renderDevice('siren');
    await pressControl('button', 'Sound the siren');
    expect(getState().siren.active).toBe(false);

    await pressControl('button', 'Sound now');

    expect(getState().siren.active).toBe(true);
});

test('opens the chart of the battery level for the last month', async () => {
    await renderDevice('lock');

    await pressControl('button', /^Battery/);

    expect(await screen.findByLabelText(/^Charge left over the last month/)).toBeOnTheScreen();
});

test('loads the next page of history at the end of the list', async () => {
    const home = await createTestHome();
    const lamp = await home.addDevice('dimmer');
    for (let percent = 1; percent <= 30; percent += 1) {
        await home.setValue(lamp.id, 'level', percent);
    }
    await renderScreen(home, <ResourceHistoryScreen resourceId={lamp.id} />);
    const newestEntry = await screen.findByText('Set to 30%');
    expect(screen.queryByText('No earlier changes.')).toBeNull();

    fireEvent(newestEntry, 'endReached');

    expect(await screen.findByText('No earlier changes.')).toBeOnTheScreen();
});

test('keeps a device whose scenes cannot be updated', async () => {
    const home = await createTestHome();
    const lamp = await home.addDevice('dimmer');
    await home.writeDocument('scenes', {
        name: 'Evening',
        actions: [{ resourceId: lamp.id, capability: 'onOff', value: true }],
    });
    await renderScreen(home, <RemoveDeviceSheet isOpen onClose={jest.fn()} resource={lamp} />);
    await runInAct(() => home.cloud.setReachable(false));

    await pressControl('button', 'Remove');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(home.getResource(lamp.id)).toBeDefined();
});

test('offers forced removal for an offline radio device', async () => {
    const home = await createTestHome();
    const lamp = await home.addDevice('dimmer');
    await renderScreen(
        home,
        <RemoveDeviceSheet isOpen onClose={jest.fn()} resource={{ ...lamp, kind: 'zwave', online: false }} />,
    );

    await pressControl('button', 'Remove anyway');

    expect(home.getResource(lamp.id)).toBeUndefined();
});

test('repeats an unconfirmed removal without forcing it', async () => {
    const home = await createTestHome();
    const lamp = await home.addDevice('dimmer');
    const sendRequest = jest.spyOn(home.getSession(), 'sendRequest');
    await renderScreen(home, <RemoveDeviceSheet isOpen onClose={jest.fn()} resource={{ ...lamp, kind: 'zwave' }} />);
    sendRequest.mockRejectedValueOnce(new IngleError('REMOVAL_UNCONFIRMED', 'rejected'));
    await pressControl('button', 'Remove');

    await pressControl('button', 'Try again');

    expect(sendRequest.mock.lastCall[2]).toEqual({ deviceId: lamp.deviceId, isForced: false });
    expect(home.getResource(lamp.id)).toBeUndefined();
});
