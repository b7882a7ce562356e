import { DAY_MS } from '@ingle/domain/durations';
import { createTopicCapture } from '../support/captureScreen.js';
import { test } from '../support/test.js';

const captureWithText = createTopicCapture('restricted');

test('a member with whom nothing is shared', async ({ createHome, createAccount, app, page }) => {
    const home = await createHome({ startTimeMs: Date.now() });
    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { accessMode: 'all', accessExpiresAt: Date.now() + DAY_MS });
    const zoneId = await home.addZone('Guest room');
    await app.signIn(member);

    for (const [subpath, text, name] of [
        ['scenes', 'No scenes for you yet', 'scenes'],
        ['rules', 'When they make one', 'rules'],
        [`zones/${zoneId}`, 'The owner hasn’t put any devices', 'zone'],
        ['add-device', 'Only the owner can add devices', 'add-device'],
        ['settings', 'Only the owner can change these settings', 'network-settings'],
        ['plan', 'can change its plan', 'plan'],
        ['', 'Nothing shared yet', 'home'],
    ]) {
        await app.navigateTo(home.getPath(subpath));
        await captureWithText(page, text, name);
    }

    await home.gateway.advanceClock(2 * DAY_MS);
    await captureWithText(page, 'Your access has ended', 'access-ended');
});
