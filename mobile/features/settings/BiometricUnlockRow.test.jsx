import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { BiometricUnlockRow } from './BiometricUnlockRow';

test('stays on when the check to turn it off fails', async () => {
    const home = await createTestHome();
    await renderScreen(home, <BiometricUnlockRow />);
    await runInAct(() => fireEvent.press(screen.getByRole('switch')));
    home.services.biometrics.setResult(false);

    await runInAct(() => fireEvent.press(screen.getByRole('switch')));

    expect(screen.getByRole('switch')).toBeChecked();
});
