import { constants } from 'node:os';
import { parseArgs } from 'node:util';
import { createCleanupStack } from './cleanupStack.js';

/** A failure that the user can fix. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

/** Returns those of `knownNames` that the command line lists, or all of them if it lists none. */
export function parseNameArguments(noun, knownNames) {
    const { positionals } = parseArgs({ allowPositionals: true });
    const unknownName = positionals.find((name) => !knownNames.includes(name));
    if (unknownName) {
        throw new CommandError(`Unknown ${noun} "${unknownName}". Choose from: ${knownNames.join(', ')}.`);
    }
    return knownNames.filter((name) => positionals.length === 0 || positionals.includes(name));
}

/**
 * Runs `runMain(cleanupStack)` as the whole program. However it ends, by a result, an error or a signal, the cleanups
 * run before the process exits. A result of `false` gives exit code 1.
 */
export async function runCommand(runMain) {
    const cleanupStack = createCleanupStack();
    let isExiting = false;

    async function exitProcess(exitCode) {
        if (!isExiting) {
            isExiting = true;
            await cleanupStack.runAll().catch(console.error);
            process.exit(exitCode);
        }
    }

    function handleError(error) {
        if (!isExiting) {
            const isUsageError = error instanceof CommandError || String(error.code).startsWith('ERR_PARSE_ARGS');
            console.error(isUsageError ? error.message : error);
        }
        return exitProcess(1);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => exitProcess(128 + constants.signals[signal]));
    }
    process.on('uncaughtException', handleError);
    await runMain(cleanupStack).then((result) => exitProcess(result === false ? 1 : 0), handleError);
}
