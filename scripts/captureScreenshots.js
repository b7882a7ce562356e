import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '../dev/runCommand.js';
import { startTestStack } from '../dev/testStack.js';
import { runTool } from './runTool.js';

await runCommand(async (cleanupStack) => {
    const [directory, ...topics] = parseArgs({ allowPositionals: true }).positionals;
    if (!directory) {
        throw new CommandError('Usage: npm run screenshots -- DIRECTORY [TOPIC...]');
    }
    // npm runs scripts in the package's root, and keeps the caller's directory in INIT_CWD.
    const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);

    console.log('Starting the test servers...');
    await startTestStack(cleanupStack);
    const command = ['playwright', 'test', '--project=screenshots', ...topics];
    const hasPassed = await runTool(command, { SCREENSHOT_DIRECTORY: outputDirectory });
    console.log(`The screenshots are in ${outputDirectory}`);
    return hasPassed;
});
