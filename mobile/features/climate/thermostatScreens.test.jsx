import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';

async function openThermostat(pageName = '', model = 'thermostat') {
    const home = await createTestHome();
    const { id } = await home.addDevice(model);
    await renderApp(home, home.getPath(`thermostats/${id}/${pageName}`));
    return {
        home,
        getState: () => home.getResource(id).state.thermostat,
        getProgram: (resourceId = id) =>
            home.getSession().items.getItem('thermostatConfigurations', resourceId).program,
    };
}

async function pressControl(role, name) {
    const control = await screen.findByRole(role, { name });
    await runInAct(() => fireEvent.press(control), SECOND_MS);
}

test('a screen reader steps the dial', async () => {
    const { getState } = await openThermostat();
    const handle = await screen.findByLabelText('Heating target');

    await runInAct(() => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

    expect(getState().heatSetpointC).toBe(21.5);
});

test('a valve offers only its own modes, and says that a change waits for it to wake', async () => {
    await openThermostat('', 'radiatorValve');

    await pressControl('button', 'Raise heating target');

    expect(screen.getByText('Waiting for the valve to wake')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Cool' })).toBeNull();
});

test('a change cannot be added at the time of another', async () => {
    const { getProgram } = await openThermostat('schedule');
    await pressControl('button', /Home all day/);
    await pressControl('button', /Add a change/);
    await pressControl('button', 'Add change');

    await pressControl('button', /Add a change/);
    expect(screen.getByText('There is already a change at this time.')).toBeOnTheScreen();
    await pressControl('button', 'Later');
    await pressControl('button', 'Add change');

    expect(getProgram().transitions.filter(({ time }) => time.startsWith('12'))).toMatchObject([
        { time: '12:00' },
        { time: '12:15' },
    ]);
});

test('the off timer turns the thermostat off', async () => {
    const { getState } = await openThermostat();
    await pressControl('button', /Turn off later/);
    await pressControl('radio', '30 min');
    await pressControl('button', /Turn off at/);

    await runInAct(() => {}, 30 * MINUTE_MS);

    expect(getState().mode).toBe('off');
});

test("times are the hub's, and say so, when the phone is in another time zone", async () => {
    const { home } = await openThermostat();
    expect(screen.queryByText(/^Times are for/)).toBeNull();

    await home.sendRequest('updateHubSettings', { timeZone: 'Asia/Tokyo' });

    expect(await screen.findByText(/^Times are for Tokyo/)).toBeOnTheScreen();
});

test('a schedule is copied to another thermostat', async () => {
    const { home, getProgram } = await openThermostat('schedule');
    const other = await home.addDevice('thermostat', { name: 'Upstairs' });
    await pressControl('button', /Working hours/);

    await pressControl('button', 'Copy to…');
    await pressControl('checkbox', 'Upstairs');
    await pressControl('button', 'Copy');

    expect(getProgram(other.id)).toEqual(getProgram());
});

test.each([
    ['All Away', ['All Away']],
    ['a vacation', [/Vacation/, 'Save vacation']],
])('%s sets every thermostat to Away', async (description, buttonNames) => {
    const home = await createTestHome();
    const thermostats = [await home.addDevice('thermostat'), await home.addDevice('radiatorValve')];
    await renderApp(home, home.getPath('thermostats'));

    for (const name of buttonNames) {
        await pressControl('button', name);
    }

    expect(thermostats.map(({ id }) => home.getResource(id).state.thermostat.preset)).toEqual(['away', 'away']);
});
