import { IngleError } from '@ingle/domain/errors';
import { showToast } from '../../utils/toast';
import { sendToThermostats } from './sendToThermostats';

jest.mock('../../utils/toast');

test('names the thermostats of an unreachable site when another site saved the change', async () => {
    const error = new IngleError('HUB_UNREACHABLE', 'hubId=shop is unreachable');
    const sendHubRequest = (hubId) => (hubId === 'shop' ? Promise.reject(error) : Promise.resolve());
    const targets = [
        { id: 'hall', name: 'Hall', hubId: 'home' },
        { id: 'stockroom', name: 'Stockroom', hubId: 'shop' },
    ];

    const request = sendToThermostats(sendHubRequest, targets, 'setThermostatVacation', { vacation: null });

    await expect(request).rejects.toBe(error);
    expect(showToast).toHaveBeenCalledWith('Saved, except for Stockroom.', { tone: 'error' });
});
