import { fireEvent, screen } from '@testing-library/react-native';
import { Tile } from '../../components/Tile';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { ZoneScreen } from '../zones/ZoneScreen';

jest.mock('../../components/Tile', () => ({ Tile: jest.fn(jest.requireActual('../../components/Tile').Tile) }));

const COLLECTION_UPDATE_MS = 1000;

async function renderZone() {
    const home = await createTestHome();
    const lamp = await home.addDevice('dimmer', { name: 'Lamp' });
    const sensor = await home.addDevice('roomSensor', { name: 'Sensor' });
    await home.addDevice('lock', { name: 'Door' });
    await renderScreen(home, <ZoneScreen zoneId="unassigned" />);
    return { home, lamp, sensor };
}

test.each([
    ['the header', 'temperature', 23, '23.0° · 45% humidity'],
    ['the health banner', 'battery', 9, 'Sensor battery 9%'],
])('renders one tile for a report that also changes %s', async (_part, capability, value, expectedText) => {
    const { home, sensor } = await renderZone();
    Tile.mockClear();

    await home.setValue(sensor.id, capability, value);
    await runInAct(() => {}, COLLECTION_UPDATE_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(Tile.mock.calls.map(([{ title }]) => title)).toEqual(['Sensor']);
});

test('shows a tap as pending until the device confirms it', async () => {
    await renderZone();

    fireEvent.press(screen.getByRole('switch', { name: 'Lamp' }));
    expect(screen.getByText('Turning on…')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Lamp' })).not.toBeChecked();

    expect(await screen.findByText('On · 100%')).toBeOnTheScreen();
});

test('disables the switch of an offline device', async () => {
    const { home, lamp } = await renderZone();

    await home.sendRequest('setSimulatedOnline', { deviceId: lamp.deviceId, online: false });

    expect(screen.getByRole('switch', { name: 'Lamp' })).toBeDisabled();
});
