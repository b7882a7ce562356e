import { findChromium } from '../../dev/chromium.js';
import { getDevPorts, LOOPBACK_HOST } from '../../dev/ports.js';

export const TIME_ZONE = 'Europe/London';

// This list replaces Playwright's own, because Chromium reads only the last --disable-features.
const DISABLED_FEATURES = [
    // Rendering the hidden popups of the address bar takes about 1 s of CPU time in each browser context.
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxPopup',
    // From Playwright's list: these send requests at startup.
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
    // From Playwright's list: these disturb automation.
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',
];

export const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};

export const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    narrow: { width: 320, height: 690 },
    tablet: { width: 834, height: 1194 },
};

export function getPhoneContextOptions() {
    return {
        baseURL: `http://${LOOPBACK_HOST}:${getDevPorts().preview}`,
        viewport: VIEWPORTS.phone,
        locale: 'en-GB',
        timezoneId: TIME_ZONE,
        permissions: ['clipboard-read', 'clipboard-write'],
    };
}
