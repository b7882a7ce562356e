import { resolve } from 'node:path';
import { readHouse } from './house.js';
import { simulateHub } from './simulateHub.js';

const paths = process.argv.slice(2);
if (paths.length === 0) {
    console.error('Usage: npm run --silent simulate:climate -- FILE...');
    process.exit(2);
}

// Every file is read first, so that line N of the output always belongs to file N.
const houses = [];
for (const path of paths) {
    try {
        // npm runs scripts from the repository root and passes the caller's directory as INIT_CWD.
        houses.push(await readHouse(resolve(process.env.INIT_CWD ?? '.', path)));
    } catch (error) {
        console.error(`${path}: ${error.message}`);
        process.exit(1);
    }
}

for (const house of houses) {
    console.log(JSON.stringify({ name: house.name, ...(await simulateHub(house)) }));
}
