import { globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../dev/paths.js';
import { parseNameArguments, runCommand } from '../dev/runCommand.js';
import { startTestStack } from '../dev/testStack.js';
import { COMPILER_ENVIRONMENT, WORKER_COUNT } from '../dev/workerSettings.js';
import { runTool } from './runTool.js';

const EMULATOR_TEST_PATTERN = '**/*.emulator.test.js';

function createNodeTestCommand(pattern, ignoredPatterns = []) {
    const ignore = ['**/node_modules/**', 'mobile/**', ...ignoredPatterns];
    const testPaths = globSync(pattern, { cwd: ROOT_DIRECTORY, ignore }).sort();
    const options = ['--test-reporter=spec', '--test-timeout=300000', `--test-concurrency=${WORKER_COUNT}`];
    return [process.execPath, '--test', ...options, ...testPaths];
}

// The suites that need no server come first.
const SUITES = [
    { name: 'unit', command: createNodeTestCommand('**/*.test.js', [EMULATOR_TEST_PATTERN]) },
    {
        name: 'app',
        command: ['jest', '--config=mobile/jest.config.js', '--verbose', `--maxWorkers=${WORKER_COUNT}`],
        env: COMPILER_ENVIRONMENT,
    },
    { name: 'emulator', needsServers: true, command: createNodeTestCommand(EMULATOR_TEST_PATTERN) },
    { name: 'e2e', needsServers: true, command: ['playwright', 'test', '--project=e2e'] },
];

async function runSuite({ name, command, env }) {
    console.log(`\n=== ${name} tests ===\n`);
    const startMs = performance.now();
    const hasPassed = await runTool(command, env);
    return { name, hasPassed, durationSeconds: Math.round((performance.now() - startMs) / 1000) };
}

await runCommand(async (cleanupStack) => {
    const suiteNames = parseNameArguments(
        'suite',
        SUITES.map(({ name }) => name),
    );
    const suites = SUITES.filter(({ name }) => suiteNames.includes(name));
    const firstServerSuite = suites.find(({ needsServers }) => needsServers);
    const results = [];
    for (const suite of suites) {
        if (suite === firstServerSuite) {
            console.log('\nStarting the test servers...');
            await startTestStack(cleanupStack, { hasPreview: suiteNames.includes('e2e') });
        }
        results.push(await runSuite(suite));
    }

    console.log('\n=== summary ===\n');
    for (const { name, hasPassed, durationSeconds } of results) {
        console.log(`${hasPassed ? 'PASSED' : 'FAILED'}  ${name} (${durationSeconds} s)`);
    }
    return results.every(({ hasPassed }) => hasPassed);
});
