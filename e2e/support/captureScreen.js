import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { VIEWPORTS } from './phoneContext.js';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const MAX_CAPTURE_COUNT = 6;

/** Returns a PNG once two consecutive captures are equal, or the last capture if an animation never ends. */
async function captureStableImage(page) {
    let image = await page.screenshot();
    for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
        const previousImage = image;
        image = await page.screenshot();
        if (image.equals(previousImage)) {
            break;
        }
    }
    return image;
}

/** The app scrolls inside its views, so Playwright's `fullPage` option has no effect. */
function getScrollOverflow(page) {
    return page.evaluate(() => {
        const isScrollable = (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
        const scrollViews = [...document.querySelectorAll('div')].filter(isScrollable);
        return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
    });
}

async function saveImage(page, fileName, { width, height }, isFullLength) {
    await page.setViewportSize({ width, height });
    let image = await captureStableImage(page);
    if (isFullLength) {
        await page.setViewportSize({ width, height: height + (await getScrollOverflow(page)) });
        image = await captureStableImage(page);
    }
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image);
}

async function getSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/**
 * Saves `<name>.png`, and fails the test at its end if axe finds a serious violation. `isFullLength` extends the
 * viewport to the end of the content. `hasAllSizes` also saves `<name>-narrow.png` and `<name>-tablet.png`.
 */
export async function captureScreen(page, name, { isFullLength = false, hasAllSizes = false } = {}) {
    await saveImage(page, `${name}.png`, VIEWPORTS.phone, isFullLength);
    expect.soft(await getSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    if (hasAllSizes) {
        await saveImage(page, `${name}-narrow.png`, VIEWPORTS.narrow, isFullLength);
        await saveImage(page, `${name}-tablet.png`, VIEWPORTS.tablet, isFullLength);
    }
    await page.setViewportSize(VIEWPORTS.phone);
}

/** Returns a function that captures `<topic>-<name>` once `text` is visible. */
export function createTopicCapture(topic) {
    return async function captureWithText(page, text, name, options) {
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        await captureScreen(page, `${topic}-${name}`, options);
    };
}
