import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path in CHROMIUM_PATH or of the first Chromium on PATH, or undefined if there is none. */
export function findChromium() {
    const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
    return names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
}
