import { createEmptyHome } from '../dev/startHome.js';
import { expect, test } from './support/test.js';

function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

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

    await getButton(page, 'Edit').click();
    await getButton(page, 'Delete Study').click();
    await expect(page.getByRole('dialog')).toContainText('Its 2 devices move to Unassigned');
    await getButton(page, 'Delete zone').click();
    await getButton(page, 'Back').click();
    await getButton(page, /^Unassigned/).click();

    await expect(getButton(page, 'Desk lamp, Off')).toBeVisible();
    await expect(getButton(page, 'Desk fan, Off')).toBeVisible();
    await expect.poll(() => home.getResource(lamp.id).zoneId).toBeNull();
});

test('stores added, renamed and reordered zones', async ({ emptyHome, app, page }) => {
    await emptyHome.addZone('Study');
    await app.signIn(emptyHome.owner, emptyHome.getPath('zones/edit'));

    await getButton(page, 'Add a zone').click();
    await page.getByRole('textbox', { name: 'Zone name' }).fill(' Kitchen ');
    await expect(page.getByRole('radio', { name: 'Cooking pot' })).toBeChecked();
    await getButton(page, 'Add zone').click();
    await getButton(page, 'Edit Study').click();
    await page.getByRole('textbox', { name: 'Zone name' }).fill('Library');
    await getButton(page, 'Save').click();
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

    await getButton(page, 'Home, networks and settings').click();
    await page.getByRole('radio', { name: 'Lake cabin' }).click();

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
    await getButton(page, 'Lamp, On · 100%').click();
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
    await getButton(page, 'Lamp, Off').click();

    async function selectOption(name) {
        await getButton(page, 'Device options').click();
        await getButton(page, name).click();
    }

    await selectOption('Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('Pendant');
    await getButton(page, 'Save').click();
    await selectOption(/^Move/);
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await expect(page.getByText('PendantKitchen', { exact: true }).first()).toBeVisible();
    await selectOption('Remove device');
    await expect(page.getByRole('dialog', { name: 'Remove Pendant?' })).toContainText('Dinner');
    await getButton(page, 'Remove').click();

    await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
    await expect.poll(() => home.getResource(lamp.id)).toBeUndefined();
});

test('an edited sheet asks before it closes, and keeps its text until then', async ({ emptyHome, app, page }) => {
    await app.signIn(emptyHome.owner, emptyHome.getPath('zones/edit'));
    const nameField = page.getByRole('textbox', { name: 'Zone name' });
    const pressBackdrop = () => page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
    await page.getByRole('button', { name: 'Add a zone' }).click();
    await nameField.fill('Galley');

    await pressBackdrop();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(nameField).toBeInViewport();
    await expect(nameField).toHaveValue('Galley');

    await pressBackdrop();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
});
