import { HOUR_MS } from '@ingle/domain/durations';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../testing/renderScreen';
import { addTestGateway } from '../testing/testGateway';
import { createTestHome, runInAct } from '../testing/testHome';
import { useHubNow } from './useHubNow';
import { useNow } from './useNow';

function ClockOffset({ hubId }) {
    return <Text>{Math.round((useHubNow(hubId) - useNow()) / HOUR_MS)} h ahead</Text>;
}

test('follows a step of the hub’s clock', async () => {
    const home = await createTestHome();
    const { hubId, context } = await addTestGateway(home);
    await renderScreen(home, <ClockOffset hubId={hubId} />);

    jest.spyOn(context.clock, 'getWallTimeMs').mockImplementation(() => Date.now() + 3 * HOUR_MS);
    await runInAct(() => context.events.emit('clockStepped', { stepMs: 3 * HOUR_MS }), 5000);

    expect(screen.getByText('3 h ahead')).toBeOnTheScreen();
});
