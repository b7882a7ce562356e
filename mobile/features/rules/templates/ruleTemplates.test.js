import { MINUTE_MS } from '@ingle/domain/durations';
import { createTestHome, runInAct } from '../../../testing/testHome';
import { createSuggestionDrafts, findRuleSuggestions } from './findRuleSuggestions';

const advanceMinutes = (minutes) => runInAct(() => {}, minutes * MINUTE_MS);

/** Adds one device of each model, and the rules that a template makes for them. */
async function applyTemplate(title, models) {
    const home = await createTestHome();
    const resources = [];
    for (const model of models) {
        resources.push(await home.addDevice(model));
    }
    const { template, matches } = findRuleSuggestions(resources, []).find(
        (suggestion) => suggestion.template.title === title,
    );
    for (const draft of createSuggestionDrafts(template, matches[0])) {
        await home.writeDocument('rules', draft);
    }
    return { home, ids: resources.map(({ id }) => id), getState: () => home.getResource(resources[0].id).state };
}

test('a motion light turns on with motion, and off 5 min after it', async () => {
    const { home, ids, getState } = await applyTemplate('Light that follows motion', ['dimmer', 'motionSensor']);

    await home.setValue(ids[1], 'occupancy', true);
    await home.setValue(ids[1], 'occupancy', false);
    expect(getState().onOff.on).toBe(true);

    await advanceMinutes(6);
    expect(getState().onOff.on).toBe(false);
});

test('a motion light that is switched on by hand in an empty room stays on for 5 min', async () => {
    const { home, ids, getState } = await applyTemplate('Light that follows motion', ['dimmer', 'motionSensor']);
    await advanceMinutes(6);

    await home.setValue(ids[0], 'onOff', true);
    await advanceMinutes(4);
    expect(getState().onOff.on).toBe(true);

    await advanceMinutes(2);
    expect(getState().onOff.on).toBe(false);
});

test('a bathroom fan runs until the air has been dry for 10 min', async () => {
    const { home, ids, getState } = await applyTemplate('Fan that clears the steam', ['fan', 'roomSensor']);

    await home.setValue(ids[1], 'humidity', 85);
    await advanceMinutes(11);
    expect(getState().onOff.on).toBe(true);

    await home.setValue(ids[1], 'humidity', 55);
    await advanceMinutes(11);
    expect(getState().onOff.on).toBe(false);
});

test('auto-lock waits until the door is closed', async () => {
    const { home, ids, getState } = await applyTemplate('Lock the door again', ['lock', 'doorContact']);

    await home.setValue(ids[0], 'lock', false);
    await home.setValue(ids[1], 'zone', true);
    await advanceMinutes(6);
    expect(getState().lock.locked).toBe(false);

    await home.setValue(ids[1], 'zone', false);
    await advanceMinutes(6);
    expect(getState().lock.locked).toBe(true);
});

test('a template does not combine devices of two sites', async () => {
    const home = await createTestHome();
    const resources = [await home.addDevice('dimmer'), { ...(await home.addDevice('motionSensor')), hubId: 'shop' }];

    const titles = findRuleSuggestions(resources, []).map(({ template }) => template.title);

    expect(titles).not.toContain('Light that follows motion');
});
