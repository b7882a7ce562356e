import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../dev/paths.js';

/** Runs `command` in the repository's root with its output shown, and returns whether it succeeded. */
export async function runTool([file, ...commandArguments], env) {
    const options = { cwd: ROOT_DIRECTORY, env, preferLocal: true, stdio: 'inherit', reject: false };
    const { failed } = await execa(file, commandArguments, options);
    return !failed;
}
