import { IngleError } from '@ingle/domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { createTestHome, runInAct } from '../../../testing/testHome';
import { ChatScreen } from '../chat/ChatScreen';
import { DeliveryLog } from './DeliveryLogScreen';

async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await runInAct(() => fireEvent.press(button));
}

/** Installs an add-on with `fields` in a home with one lamp. */
async function createHomeWithAddOn(fields) {
    const home = await createTestHome();
    await home.addDevice('dimmer', { name: 'Lamp' });
    home.cloud.functions.deliverAddOnPayload = () => Promise.reject(new IngleError('CLOUD_UNREACHABLE', 'no response'));
    const addOn = { id: 'assistant', name: 'Assistant', category: 'chat', ...fields };
    const installation = { ...addOn, installationId: 'first', grantedScopes: ['lighting'] };
    await runInAct(() => home.cloud.setDocument(`networks/${home.networkId}/installations/assistant`, installation));
    return { home, addOn: { ...addOn, installation } };
}

test('shows the payload of a chat message after the app has restarted', async () => {
    const { home, addOn } = await createHomeWithAddOn({ runtime: 'phone', idKey: '1'.repeat(64) });
    await renderScreen(home, <ChatScreen addOn={addOn} />);
    fireEvent.changeText(screen.getByLabelText('Message'), 'is the lamp on?');
    await pressButton('Send');
    screen.unmount();
    await runInAct(home.restartApp);

    await renderScreen(home, <DeliveryLog addOn={addOn} />);
    await pressButton(/^Today at/);

    expect(await screen.findByText(/"hasQuestionMark"/)).toBeOnTheScreen();
});

test('says that an unconfirmed delivery does not show the ids that were sent', async () => {
    const { home, addOn } = await createHomeWithAddOn({ runtime: 'cloud' });
    await renderScreen(home, <DeliveryLog addOn={addOn} />);

    await pressButton(/^Today at/);

    expect(await screen.findByText(/but not its ids/)).toBeOnTheScreen();
});
