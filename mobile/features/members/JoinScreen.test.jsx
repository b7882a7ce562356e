import { IngleError } from '@ingle/domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { JoinScreen } from './JoinScreen';

function pressButton(name) {
    return runInAct(() => fireEvent.press(screen.getByRole('button', { name })));
}

test.each([
    ['INVITE_USED', /already been used/],
    ['INVITE_EXPIRED', /has expired/],
    ['INVITE_REVOKED', /has been cancelled/],
    ['INVITE_UNKNOWN', /don’t know that code/],
    ['INVITE_RATE_LIMITED', /too many tries/],
])('explains %s in its own words', async (errorCode, expectedMessage) => {
    const home = await createTestHome();
    await renderScreen(home, <JoinScreen />);
    jest.spyOn(home.services.cloud, 'callFunction').mockRejectedValue(new IngleError(errorCode, 'rejected'));

    fireEvent.changeText(screen.getByLabelText('Invite code'), '7k4m-9qxd-2htw');
    await pressButton('Join');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('offers the text code when the camera prompt is denied', async () => {
    const home = await createTestHome();
    home.services.camera.setPromptAnswer('denied');
    await renderScreen(home, <JoinScreen />);

    await pressButton('Scan QR code');

    expect(screen.getByText(/^Type the code instead/)).toBeOnTheScreen();
});

test('rejects a QR code that is not an invite', async () => {
    const home = await createTestHome();
    await renderScreen(home, <JoinScreen />);
    await pressButton('Scan QR code');

    await runInAct(() => home.services.camera.scanCode('https://example.com/menu'));

    expect(screen.getByText('That QR code isn’t an Ingle invite.')).toBeOnTheScreen();
});
