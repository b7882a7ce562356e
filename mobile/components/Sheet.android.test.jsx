import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { sizes } from '../constants/theme';
import { pressAndroidBack } from '../testing/androidBack';
import { renderScreen } from '../testing/renderScreen';
import { createTestHome, runInAct } from '../testing/testHome';
import { Button } from './Button';
import { RenameSheet } from './RenameSheet';
import { Sheet } from './Sheet';

const pressButton = (name) => runInAct(() => fireEvent.press(screen.getByRole('button', { name })));

async function renderSheet() {
    const onClose = jest.fn();
    await renderScreen(
        await createTestHome(),
        <RenameSheet isOpen title="Rename" initialName="Lamp" onClose={onClose} />,
    );
    return onClose;
}

async function dismissEditedSheet() {
    const onClose = await renderSheet();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Desk lamp');
    await pressAndroidBack();
    return onClose;
}

test('Android back closes an unedited sheet without a question', async () => {
    const onClose = await renderSheet();

    await pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('an edited sheet keeps its text after "Keep editing"', async () => {
    const onClose = await dismissEditedSheet();

    await pressButton('Keep editing');

    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk lamp');
});

test('an edited sheet closes after "Discard"', async () => {
    const onClose = await dismissEditedSheet();

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('the scroll view ends above the footer while the keyboard is open', async () => {
    const keyboardSpy = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

    await renderScreen(await createTestHome(), <Sheet isOpen title="Edit" footer={<Button label="Done" />} />);

    const [scrollView] = screen.UNSAFE_getAllByProps({ keyboardShouldPersistTaps: 'handled' });
    keyboardSpy.mockRestore();
    expect(scrollView.props.style.marginBottom).toBeGreaterThan(sizes.control);
});

test('a sheet that is edited during its closing animation asks before it closes', async () => {
    const onClose = await renderSheet();
    const finishClosingAnimation = screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onClose;

    fireEvent.changeText(screen.getByLabelText('Name'), 'Desk lamp');
    await runInAct(finishClosingAnimation);

    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
