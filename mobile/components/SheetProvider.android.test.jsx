import { expect, jest, test } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

function Providers({ children }) {
    return (
        <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 0, left: 0 }}>
            <SheetProvider>{children}</SheetProvider>
        </SafeAreaInsetsContext>
    );
}

test('the back button closes only the sheet that opened last', () => {
    jest.useFakeTimers();
    const [closeEditor, closeConfirmation] = [jest.fn(), jest.fn()];
    const renderSheets = (isConfirming) => (
        <>
            <Sheet isOpen={isConfirming} onClose={closeConfirmation} title="Discard changes?" />
            <Sheet isOpen onClose={closeEditor} title="Edit" />
        </>
    );
    const { rerender } = render(renderSheets(false), { wrapper: Providers });
    rerender(renderSheets(true));

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(closeConfirmation).toHaveBeenCalledTimes(1);
    expect(closeEditor).not.toHaveBeenCalled();
});
