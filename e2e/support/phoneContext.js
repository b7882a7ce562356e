import { findChromium } from '../../dev/chromium.js';
import { getDevPorts, LOOPBACK_HOST } from '../../dev/ports.js';

export const TIME_ZONE = 'Europe/London';

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu'] };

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
