import { createEmptyHome } from '../dev/startHome.js';
import { fillField, getButton, pressButton, selectRadio } from './steps/networkSteps.js';
import { expect, test } from './support/test.js';

/** Presses on `locator` and moves the pointer, without releasing it. Positions are fractions of the element's size. */
async function startDrag(locator, { fromX = 0.5, toX = 0.5, toY = 0.5 }) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await mouse.move(x + width * fromX, y + height / 2);
    await mouse.down();
    await mouse.move(x + width * toX, y + height * toY, { steps: 10 });
}

test('acceptance 11: deleting a zone that holds 2 devices shows both under Unassigned', async ({ home, app, page }) => {
    const zoneId = await home.addZone('Study');
    const lamp = await home.addDevice('dimmer', { name: 'Desk lamp', zoneId });
    await home.addDevice('fan', { name: 'Desk fan', zoneId });
    await app.signIn(home.owner, home.getPath(''));

    await pressButton(page, 'Edit');
    await pressButton(page, 'Delete Study');
    await expect(page.getByRole('dialog')).toContainText('Its 2 devices move to Unassigned');
    await pressButton(page, 'Delete zone');
    await pressButton(page, 'Back');
    await pressButton(page, /^Unassigned/);

    await expect(getButton(page, 'Desk lamp, Off')).toBeVisible();
    await expect(getButton(page, 'Desk fan, Off')).toBeVisible();
    await expect.poll(() => home.getResource(lamp.id).zoneId).toBeNull();
});

test('stores added, renamed and reordered zones', async ({ emptyHome, app, page }) => {
    await emptyHome.addZone('Study');
    await app.signIn(emptyHome.owner, emptyHome.getPath('zones/edit'));

    await pressButton(page, 'Add a zone');
    await fillField(page, 'Zone name', ' Kitchen ');
    await expect(page.getByRole('radio', { name: 'Cooking pot' })).toBeChecked();
    await pressButton(page, 'Add zone');
    await pressButton(page, 'Edit Study');
    await fillField(page, 'Zone name', 'Library');
    await pressButton(page, 'Save');
    await startDrag(getButton(page, 'Reorder Library'), { toY: 1.8 });
    await page.mouse.up();
    await expect(getButton(page, /^Edit /)).toHaveText([/^Kitchen/, /^Library/]);
    await app.navigateTo(emptyHome.getPath(''));

    await expect(getButton(page, /, No devices yet$/)).toHaveText([/^Kitchen/, /^Library/]);
});

test('switches to another network from the title', async ({ emptyHome, owner, app, page }) => {
    const cabin = await createEmptyHome({ owner, name: 'Lake cabin' });
    await cabin.addZone('Boathouse');
    await app.signIn(owner, emptyHome.getPath());

    await pressButton(page, 'Home, networks and settings');
    await selectRadio(page, /^Lake cabin/);

    await expect(getButton(page, /^Boathouse/)).toBeVisible();
});

test('switches a dimmer from its tile, and sends its level when the slider is released', async ({
    home,
    app,
    page,
}) => {
    const lamp = await home.addDevice('dimmer', { name: 'Lamp' });
    await app.signIn(home.owner, home.getPath('zones/unassigned'));

    await page.getByRole('switch', { name: 'Lamp' }).click();
    await pressButton(page, 'Lamp, On · 100%');
    await startDrag(page.getByRole('slider', { name: 'Brightness' }), { fromX: 0.9, toX: 0.25 });
    await expect(page.getByRole('switch', { name: 'Power' })).toContainText('25%');
    expect(home.getResource(lamp.id).state.level.percent).toBe(100);
    await page.mouse.up();

    await expect(page.getByText('Set to 25%By you')).toBeVisible();
});

test('unlocks only after a complete slide', async ({ home, app, page }) => {
    const lock = await home.addDevice('lock', { name: 'Front door' });
    await app.signIn(home.owner, home.getPath(`resources/${lock.id}`));

    await startDrag(getButton(page, 'Slide to unlock'), { fromX: 0.08, toX: 0.6 });
    await page.mouse.up();
    await startDrag(getButton(page, 'Slide to unlock'), { fromX: 0.08, toX: 1 });
    expect(home.getResource(lock.id).state.lock.locked).toBe(true);
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: 'Unlocked' })).toBeVisible();
});

test('renames, moves and removes a device, naming the scene that uses it', async ({ home, app, page }) => {
    await home.addZone('Kitchen');
    const lamp = await home.addDevice('dimmer', { name: 'Lamp' });
    await home.writeDocument('scenes', {
        name: 'Dinner',
        actions: [{ resourceId: lamp.id, capability: 'onOff', value: true }],
    });
    await app.signIn(home.owner, home.getPath('zones/unassigned'));
    await pressButton(page, 'Lamp, Off');

    async function selectOption(name) {
        await pressButton(page, 'Device options');
        await pressButton(page, name);
    }

    await selectOption('Rename');
    await fillField(page, 'Name', 'Pendant');
    await pressButton(page, 'Save');
    await selectOption(/^Move/);
    await selectRadio(page, 'Kitchen');
    await expect(page.getByText('PendantKitchen', { exact: true }).first()).toBeVisible();
    await selectOption('Remove device');
    await expect(page.getByRole('dialog', { name: 'Remove Pendant?' })).toContainText('Dinner');
    await pressButton(page, 'Remove');

    await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
    await expect.poll(() => home.getResource(lamp.id)).toBeUndefined();
});

test('an edited sheet asks before it closes, and keeps its text until then', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('zones/edit'));
    const nameField = page.getByRole('textbox', { name: 'Zone name' });
    const pressBackdrop = () => page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
    await pressButton(page, 'Add a zone');
    await nameField.fill('Galley');

    await pressBackdrop();
    await pressButton(page, 'Keep editing');
    await expect(nameField).toBeInViewport();
    await expect(nameField).toHaveValue('Galley');

    await pressBackdrop();
    await pressButton(page, 'Discard');
    await expect(page.getByRole('dialog')).toBeHidden();
});
