import { createPayload } from '@ingle/domain/add-ons/payload';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { createTestHome, runInAct } from '../../../testing/testHome';
import { ResultScreen } from './ResultScreen';

const installation = { name: 'Advisor', runtime: 'cloud', installationId: 'first', grantedScopes: ['energy'] };

/** Shows a cloud add-on's first result in a network that has only its embedded hub. */
async function renderResult() {
    const home = await createTestHome();
    const socket = await home.addDevice('socket', { name: 'Kettle' });
    home.cloud.functions.deliverAddOnPayload = ({ homeData }) => ({
        payload: createPayload(homeData, { ...installation, idKey: '1'.repeat(64) }),
        result: { kind: 'notes', notes: [{ title: 'High use', text: '', resourceId: socket.id }] },
        commands: [],
    });
    await renderScreen(home, <ResultScreen addOn={{ id: 'advisor', name: 'Advisor', installation }} />);
    await runInAct(() => home.cloud.setDocument(`networks/${home.networkId}/installations/advisor`, installation));
    await screen.findByText('High use');
    return home;
}

test('names the device that a result refers to', async () => {
    await renderResult();

    expect(screen.getByText('Kettle')).toBeOnTheScreen();
});

test('keeps the last result when an update fails', async () => {
    const home = await renderResult();
    await runInAct(() => home.cloud.setReachable(false));

    await runInAct(() => fireEvent.press(screen.getByRole('button', { name: 'Update now' })), 100);

    expect(await screen.findByText('Couldn’t update')).toBeOnTheScreen();
    expect(screen.getByText('High use')).toBeOnTheScreen();
});
