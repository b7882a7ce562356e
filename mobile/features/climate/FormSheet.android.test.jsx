import { fireEvent, screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../testing/androidBack';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { OffTimerRow } from './control/OffTimerRow';
import { useThermostat } from './useThermostat';

function ConnectedOffTimerRow({ resourceId }) {
    const thermostat = useThermostat(resourceId);
    return thermostat ? <OffTimerRow thermostat={thermostat} /> : null;
}

test.each([
    ['asks before an edit is discarded', ['30 min'], 1],
    ['does not ask after an edit was undone', ['30 min', '1 h'], 0],
])('Android back %s', async (description, optionNames, questionCount) => {
    const home = await createTestHome();
    const { id } = await home.addDevice('thermostat');
    await renderScreen(home, <ConnectedOffTimerRow resourceId={id} />);
    const row = await screen.findByRole('button', { name: /Turn off later/ });
    await runInAct(() => fireEvent.press(row));
    for (const name of optionNames) {
        await runInAct(() => fireEvent.press(screen.getByRole('radio', { name })));
    }

    await pressAndroidBack();

    expect(screen.queryAllByText('Discard changes?')).toHaveLength(questionCount);
});
