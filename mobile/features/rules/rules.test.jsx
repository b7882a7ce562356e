import { MINUTE_MS } from '@ingle/domain/durations';
import { createRule, createSchedule, createSwitchAction, IS_COLD } from '@ingle/domain/rules/testing/ruleBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestHome, runInAct } from '../../testing/testHome';
import { getDraftSubpath } from './editor/ruleDraft';

async function pressElement(role, name) {
    const elements = await screen.findAllByRole(role, { name });
    await runInAct(() => fireEvent.press(elements.at(-1)), 500);
}

/** The room is at 20.5°, and the rule turns on the heater below 18°. */
async function createHomeWithRule(fields) {
    const home = await createTestHome();
    const sensor = await home.addDevice('roomSensor', { name: 'Cellar' });
    const heater = await home.addDevice('switch', { name: 'Heater' });
    const rule = createRule({
        name: 'Keep warm',
        conditions: [{ ...IS_COLD, resourceId: sensor.id }],
        actions: [createSwitchAction(heater.id, true)],
        ...fields,
    });
    await home.writeDocument('rules', rule);
    const getStoredRule = () => home.cloud.getDocument(`networks/${home.networkId}/rules/rule1`);
    return { home, sensor, rule, getStoredRule, isHeaterOn: () => home.getResource(heater.id).state.onOff.on };
}

test('the list counts down, and then says when the rule ran', async () => {
    const { home, sensor } = await createHomeWithRule({ hysteresisMin: 2 });
    await renderApp(home, home.getPath('rules'));

    await home.setValue(sensor.id, 'temperature', 15);
    expect(await screen.findByText('Runs in 2 min if nothing changes')).toBeOnTheScreen();

    await runInAct(() => {}, 2 * MINUTE_MS);
    expect(await screen.findByText(/^Done · last ran/)).toBeOnTheScreen();
});

test('the editor accepts a decimal comma, and asks before saving a rule that runs at once', async () => {
    const { home, getStoredRule, isHeaterOn } = await createHomeWithRule();
    await renderApp(home, home.getPath('rule/rule1/edit'));
    await pressElement('button', /Below 18°/);
    fireEvent.changeText(screen.getByLabelText('Temperature in °C'), '21,5');
    await pressElement('button', 'Done');

    await pressElement('button', 'Save rule');
    expect(isHeaterOn()).toBe(false);
    await pressElement('button', 'Save anyway');

    expect(getStoredRule().conditions[0].value).toBe(21.5);
    expect(isHeaterOn()).toBe(true);
});

test('dismissing an edited condition asks first', async () => {
    const { home } = await createHomeWithRule();
    await renderApp(home, home.getPath('rule/rule1/edit'));
    await pressElement('button', /Below 18°/);
    await pressElement('radio', 'Above');

    await runInAct(() => fireEvent(screen.getByRole('button', { name: 'Done' }), 'accessibilityEscape'), 500);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a rule that is switched off in the editor is saved without running', async () => {
    const { home, sensor, getStoredRule, isHeaterOn } = await createHomeWithRule();
    await renderApp(home, home.getPath('rule/rule1/edit'));

    await pressElement('switch', /Switched on/);
    await pressElement('button', 'Save rule');
    await home.setValue(sensor.id, 'temperature', 15);

    expect(getStoredRule().enabled).toBe(false);
    expect(isHeaterOn()).toBe(false);
});

test('saving a rule that lost a condition switches it on again', async () => {
    const { home, getStoredRule } = await createHomeWithRule({ enabled: false, disabledReason: 'conditionRemoved' });
    await renderApp(home, home.getPath('rules'));

    await pressElement('switch', 'Keep warm');
    await pressElement('button', 'Save rule');

    expect(getStoredRule()).toMatchObject({ enabled: true, disabledReason: null });
});

test('Run now runs the actions and appears in the activity', async () => {
    const { home, isHeaterOn } = await createHomeWithRule();
    await renderApp(home, home.getPath('rule/rule1'));

    await pressElement('button', 'Run now');

    expect(await screen.findByText('Ran by hand')).toBeOnTheScreen();
    expect(isHeaterOn()).toBe(true);
});

test('deleting a rule asks first and returns to the list', async () => {
    const { home, getStoredRule } = await createHomeWithRule();
    await renderApp(home, home.getPath('rule/rule1/edit'));

    await pressElement('button', 'Delete rule');
    expect(getStoredRule()).toBeDefined();
    await pressElement('button', 'Delete rule');

    expect(await screen.findByText('Let your home do it for you')).toBeOnTheScreen();
});

test('the editor opens a suggested draft from its route parameter', async () => {
    const { home, rule } = await createHomeWithRule();

    await renderApp(home, home.getPath(getDraftSubpath({ ...rule, name: '100% warm & dry?', delayMin: 5 })));

    expect(await screen.findByText('5 min after Cellar is below 18°, turn on Heater.')).toBeOnTheScreen();
    expect(screen.getByText('100% warm & dry?')).toBeOnTheScreen();
});

test('the editor offers no hysteresis for a schedule alone', async () => {
    const { home } = await createHomeWithRule({ conditions: [], schedule: createSchedule('06:30') });

    await renderApp(home, home.getPath('rule/rule1/edit'));

    expect(await screen.findByRole('radio', { name: 'Delay' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Hysteresis' })).toBeNull();
});

test('saving a rule without an action says what is missing', async () => {
    const { home, rule } = await createHomeWithRule();
    await renderApp(home, home.getPath(getDraftSubpath({ conditions: rule.conditions })));

    await pressElement('button', 'Save rule');

    expect(screen.getByText('Not saved yet. Add an action, or turn on Notify me.')).toBeOnTheScreen();
});

test('a malformed draft parameter opens an empty editor', async () => {
    const { home } = await createHomeWithRule();

    await renderApp(home, home.getPath('rule/new?draft=%7Bbroken'));

    expect(await screen.findByText('New rule')).toBeOnTheScreen();
});

test('a template becomes a rule, and can set the location that it needs', async () => {
    const home = await createTestHome();
    await home.addDevice('dimmer', { name: 'Porch' });
    await renderApp(home, home.getPath('rules'));
    await pressElement('button', /Light on at sunset/);
    await pressElement('button', /Location/);
    fireEvent.changeText(await screen.findByLabelText('Latitude and longitude'), '51.5, -0.12');
    await pressElement('button', 'Save location');

    await pressElement('button', 'Add rule');

    expect(await screen.findByText(/^Next: /)).toBeOnTheScreen();
});

test('a duplicate takes the actions of a scene and leaves the original as it was', async () => {
    const { home, rule } = await createHomeWithRule();
    await home.writeDocument('scenes', { name: 'All off', actions: [{ ...rule.actions[0], value: false }] });
    await renderApp(home, home.getPath('rules'));
    await pressElement('button', /Keep warm/);

    for (const name of ['Edit', 'Duplicate', /Copy from a scene/, /All off/, 'Save rule', 'Back']) {
        await pressElement('button', name);
    }

    expect(await screen.findByText('When Cellar is below 18°, turn off Heater.')).toBeOnTheScreen();
    expect(screen.getByText('When Cellar is below 18°, turn on Heater.')).toBeOnTheScreen();
});
