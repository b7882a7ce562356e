import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { getDataDirectory } from './paths.js';
import { CommandError } from './runCommand.js';

/**
 * Starts a server and writes its output to `<name>.log` in the data directory. `ready` resolves when a line matches
 * `readyPattern`, and rejects if the process exits first. `exited` resolves to an error that describes the exit.
 */
export function startServerProcess({ name, command: [file, ...commandArguments], cwd, env, readyPattern, onLine }) {
    mkdirSync(getDataDirectory(), { recursive: true });
    const logPath = path.join(getDataDirectory(), `${name}.log`);
    // Its own process group keeps Ctrl-C from reaching it directly: after a second signal, the Firebase CLI exits
    // without stopping Java.
    const options = { cwd, env, detached: true, preferLocal: true, stdin: 'ignore', all: true, buffer: false };
    const subprocess = execa(file, commandArguments, { ...options, reject: false });
    subprocess.all.pipe(createWriteStream(logPath));

    const exited = subprocess.then(
        ({ exitCode }) => new CommandError(`${name} exited with code ${exitCode}; see ${logPath}`),
    );
    const ready = new Promise((resolve, reject) => {
        createInterface({ input: subprocess.all }).on('line', (line) => {
            onLine?.(line);
            if (readyPattern.test(line)) {
                resolve();
            }
        });
        exited.then(reject);
    });

    async function stopServer() {
        subprocess.kill('SIGINT');
        await exited;
    }

    return { ready, exited, stop: stopServer };
}
