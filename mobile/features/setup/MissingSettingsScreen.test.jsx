import { render, screen } from '@testing-library/react-native';
import { MissingSettingsScreen } from './MissingSettingsScreen';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

test('lists the missing variables without the app’s providers', async () => {
    render(<MissingSettingsScreen missingNames={['EXPO_PUBLIC_FIREBASE_API_KEY']} />);

    expect(await screen.findByText('EXPO_PUBLIC_FIREBASE_API_KEY')).toBeOnTheScreen();
});
