import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { runScenario } from './runScenario.js';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
    console.error('Usage: npm run --silent simulate:rules -- FILE...');
    process.exit(2);
}

// npm runs a script in the repository's root, and passes the caller's directory as INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();

for (const filePath of filePaths) {
    try {
        const scenario = JSON.parse(await readFile(resolve(callerDirectory, filePath), 'utf8'));
        console.log(JSON.stringify({ firings: await runScenario(scenario) }));
    } catch (error) {
        // Line N of the output always belongs to file N.
        console.log(JSON.stringify({ error: `${filePath}: ${error.message}` }));
        process.exitCode = 1;
    }
}
