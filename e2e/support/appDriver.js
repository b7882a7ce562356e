const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Prepares `page` to run the app with `previewOptions` (see `createBrowserServices`), and returns its controls. */
export async function createAppDriver(page, previewOptions) {
    await page.addInitScript((options) => Object.assign(globalThis, { inglePreviewOptions: options }), previewOptions);
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    /** Calls a method of a stand-in, such as `callFake('camera', 'scanCode', text)`. */
    function callFake(...callArguments) {
        return page.evaluate(
            ([serviceName, methodName, argument]) => globalThis.inglePreview[serviceName][methodName](argument),
            callArguments,
        );
    }

    /** Pushes a route, as a link does, without loading the page again. */
    function navigateTo(path) {
        return page.evaluate((href) => globalThis.inglePreview.router.push(href), path);
    }

    return {
        page,
        callFake,
        navigateTo,

        /** Loads the app, signs `account` in, and opens `path` if there is one. */
        async signIn({ email, password }, path) {
            await page.goto('/sign-in');
            await page.evaluate((login) => globalThis.inglePreview.signIn(login), { email, password });
            await page.getByRole('heading', { name: 'Networks' }).waitFor();
            if (path) {
                await navigateTo(path);
            }
        },

        /** Returns the `{ userId, title, body, data }` of each notification sent since the page loaded. */
        getPushMessages: () => page.evaluate(() => globalThis.inglePreview.push.messages),

        /** Completes the open date or time picker with `text`, which is 'HH:mm' or 'yyyy-MM-dd'. */
        async fillPicker(text) {
            const dialog = page.getByRole('dialog', { name: /^Choose a (time|date)$/ });
            await dialog.locator('input').fill(text);
            await dialog.getByRole('button', { name: 'Done' }).click();
        },
    };
}
