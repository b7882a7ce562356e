import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome } from '../../testing/testHome';
import { PlanScreen } from './PlanScreen';

test('says that purchases are not available with the production billing service', async () => {
    await renderScreen(await createTestHome(), <PlanScreen />);

    expect(screen.getByText('Purchases aren’t available yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull();
});

test('shows a member only the usage that a member can count', async () => {
    const home = await createTestHome();
    await home.updateMembership({ role: 'member' });

    await renderScreen(home, <PlanScreen />);

    expect(screen.getByText('0 of 10 devices')).toBeOnTheScreen();
    expect(screen.queryByText(/of 3 members/)).toBeNull();
});
