import { spawnGateway } from '../../dev/gateway/spawnGateway.js';
import { expect } from '../support/test.js';

/** Screens lower in the stack stay in the DOM, hidden. A string must match the whole text. */
export function getVisibleText(page, text) {
    return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function expectText(page, text) {
    return expect(getVisibleText(page, text)).toBeVisible();
}

export function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
    return getButton(page, name).click();
}

export function selectRadio(page, name) {
    return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page, name, text) {
    return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Toggles the tile `name`, and waits until the device has confirmed `isOn`. */
export async function switchTile(page, name, isOn) {
    const toggle = page.getByRole('switch', { name });
    await expect(toggle).toBeChecked({ checked: !isOn });
    await toggle.click();
    await expect(toggle).toBeChecked({ checked: isOn });
}

export async function spawnUnpairedGateway(cleanupStack) {
    const gateway = await spawnGateway();
    cleanupStack.add(() => gateway.dispose());
    return gateway;
}

export async function submitPairingCode(page, pairingCode) {
    await fillField(page, 'Pairing code', pairingCode);
    await pressButton(page, 'Pair gateway');
}

/** Restarts the app without the session that Auth had stored, as after a failure of Auth at startup. */
export async function restartWithoutAuthSession(page) {
    await page.evaluate(() => {
        const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
        authKeys.forEach((key) => localStorage.removeItem(key));
    });
    await page.reload();
}
