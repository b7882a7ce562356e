import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { findChromium } from './chromium.js';
import { CommandError } from './runCommand.js';

const PREREQUISITES = {
    firebase: {
        isInstalled: async () => which.sync('firebase', { nothrow: true }) !== null,
        message: 'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools".',
    },
    java: {
        // macOS has a `java` on PATH even when no runtime is installed.
        isInstalled: async () => !(await execa('java', ['-version'], { reject: false })).failed,
        message: 'Java is not on PATH. The Firestore emulator needs it; install Java 21 or later.',
    },
    chromium: {
        isInstalled: async () => findChromium() !== undefined,
        message: 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    },
};

export async function assertInstalled(names) {
    for (const { isInstalled, message } of names.map((name) => PREREQUISITES[name])) {
        if (!(await isInstalled())) {
            throw new CommandError(message);
        }
    }
}

/** `ports` maps server names to port numbers. */
export async function assertPortsFree(host, ports) {
    for (const [name, port] of Object.entries(ports)) {
        const server = createServer().listen(port, host);
        try {
            await once(server, 'listening');
        } catch {
            throw new CommandError(
                `Port ${port} (${name}) is in use. Free it, or set INGLE_BASE_PORT to another range.`,
            );
        }
        await once(server.close(), 'close');
    }
}
