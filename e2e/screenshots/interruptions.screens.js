import { DAY_MS } from '@ingle/domain/durations';
import { createRule, createSwitchAction, createSwitchCondition } from '@ingle/domain/rules/testing/ruleBuilders';
import { expectText, getButton, pressButton, selectRadio } from '../steps/networkSteps.js';
import { captureScreen, createTopicCapture } from '../support/captureScreen.js';
import { expect, test } from '../support/test.js';

const captureWithText = createTopicCapture('interruptions');

function setPathFaults({ app, localNetwork }, fault) {
    app.setFirebaseFault(fault);
    localNetwork.setFault(fault);
}

test('a lock that has not answered', async ({ home, localNetwork, app, page }) => {
    const lock = await home.addDevice('lock', { name: 'Back door' });
    await home.setValue(lock.id, 'lock', false);
    await app.signIn(home.owner, home.getPath(`resources/${lock.id}`));
    await expect(getButton(page, 'Lock')).toBeEnabled();

    setPathFaults({ app, localNetwork }, 'stall');
    await pressButton(page, 'Lock');
    await expect(getButton(page, 'Locking…')).toBeVisible();
    await captureScreen(page, 'interruptions-lock-pending');
});

test('a keypad that has not answered, and then no connection', async ({ home, localNetwork, app, page }) => {
    const keypad = await home.addDevice('keypad', { name: 'Hall keypad' });
    const light = await home.addDevice('switch', { name: 'Bathroom light' });
    const fan = await home.addDevice('switch', { name: 'Extractor fan' });
    const rule = createRule({
        name: 'Fan follows light',
        conditions: [createSwitchCondition(light.id, true)],
        actions: [createSwitchAction(fan.id, true)],
    });
    const ruleId = await home.writeDocument('rules', rule);
    await app.signIn(home.owner, home.getPath(`resources/${keypad.id}`));
    await expect(page.getByRole('radio', { name: 'Away' })).toBeEnabled();

    setPathFaults({ app, localNetwork }, 'stall');
    await selectRadio(page, 'Away');
    await captureWithText(page, 'Waiting for the keypad…', 'keypad-pending');

    setPathFaults({ app, localNetwork }, 'refuse');
    await pressButton(page, 'Device options');
    await captureWithText(page, 'You can change this device when', 'device-options');

    await page.goto(home.getPath('rules'));
    await selectRadio(page, 'Coming up');
    await captureWithText(page, 'Couldn’t load what’s coming up', 'coming-up');

    await app.navigateTo(home.getPath(`rule/${ruleId}/edit`));
    await captureWithText(page, 'Couldn’t replay last week', 'backtest', { isFullLength: true });
});

test('a network whose collections do not arrive', async ({ home, app, page }) => {
    await home.addDevice('dimmer', { name: 'Reading lamp' });
    await app.signIn(home.owner);
    await expectText(page, 'Local');

    // The SDK starts a listener with a POST request. These get no answer, and the earlier listeners keep working.
    await page.route('**/Listen/channel?*', (route) => route.request().method() !== 'POST' && route.continue());
    await app.navigateTo(home.getPath());
    await captureScreen(page, 'interruptions-network-opening');
    await captureWithText(page, 'Still loading', 'network-incomplete');

    await app.navigateTo(home.getPath('add-ons'));
    await captureWithText(page, 'No add-ons here yet', 'add-on-store-empty');
});

test('timed access after the gateway has started with no internet', async ({ home, createAccount, app, page }) => {
    const member = await createAccount({ displayName: 'Sam' });
    await home.addMember(member, { accessMode: 'all', accessExpiresAt: Date.now() + DAY_MS });
    await app.signIn(member, home.getPath());
    await expectText(page, 'Nothing shared yet');

    home.setFirebaseFault('refuse');
    await home.gateway.restart();
    await captureWithText(page, 'Your access is waiting', 'clock-unconfirmed');
});
