import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { PRIVATE_FILE_MODE } from '@ingle/device-kit/host/privateFiles';
import { IngleError } from '@ingle/domain/errors';
import { stringify } from 'csv-stringify/sync';

// A stored file holds only allowlisted values, which are ASCII and need no quoting.

const COLUMNS = ['device_id', 'time', 'category', 'capability', 'attribute', 'value', 'cause'];
const NAME_COLUMNS = ['device', 'zone'];
const FILE_NAME_PATTERN = /^\d{4}-\d\d-\d\d\.csv$/;
// With the longest names added to every row, a page still fits into one protocol message.
const PAGE_BYTES = 128 * 1024;
// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\ufeff';

const getFilePath = (directory, date) => path.join(directory, `${date}.csv`);

function listRows({ resources }) {
    return resources.flatMap(({ id, category, changes }) =>
        changes.map(({ at, capability, attribute, value, cause }) => [
            id,
            at.replace('T', ' '),
            category,
            capability,
            attribute,
            String(value),
            cause,
        ]),
    );
}

/** Returns `[{ date, byteCount }]`, newest first. `directory` need not exist. */
export async function listArchiveFiles(directory) {
    const entryNames = existsSync(directory) ? await readdir(directory) : [];
    const fileNames = entryNames.filter((fileName) => FILE_NAME_PATTERN.test(fileName));
    const dates = fileNames.map((fileName) => path.basename(fileName, '.csv')).sort();
    return Promise.all(
        dates.reverse().map(async (date) => ({ date, byteCount: (await stat(getFilePath(directory, date))).size })),
    );
}

/** Writes the changes in `payloads`, an async iterable, as the file of `date`, atomically. No changes, no file. */
export async function writeArchiveFile(directory, date, payloads) {
    const temporaryPath = path.join(directory, 'partial.tmp');
    let rowCount = 0;

    async function* generateText() {
        yield stringify([COLUMNS]);
        for await (const payload of payloads) {
            const rows = listRows(payload);
            rowCount += rows.length;
            yield stringify(rows);
        }
    }

    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, generateText(), { mode: PRIVATE_FILE_MODE, flush: true });
    await (rowCount > 0 ? rename(temporaryPath, getFilePath(directory, date)) : rm(temporaryPath));
}

/** Returns `{ text, nextOffset }`: whole lines from the byte `offset`. `nextOffset` is null on the last page. */
export async function readArchivePage(directory, date, offset) {
    const filePath = getFilePath(directory, date);
    if (!existsSync(filePath)) {
        throw new IngleError('NOT_FOUND', `date=${date} has no archive file`);
    }
    const chunk = await readText(createReadStream(filePath, { start: offset, end: offset + PAGE_BYTES - 1 }));
    const text = chunk.slice(0, chunk.lastIndexOf('\n') + 1);
    return { text, nextOffset: chunk.length === PAGE_BYTES && text !== '' ? offset + text.length : null };
}

/** Prepends `getNames(alias)`, a device name and a zone name, to each line. A name never becomes a formula. */
export function addNameColumns(text, getNames) {
    return text.replace(/^[^,\n]+/gm, (alias) => {
        if (alias === COLUMNS[0]) {
            return BYTE_ORDER_MARK + [...NAME_COLUMNS, alias].join(',');
        }
        return `${stringify([getNames(alias)], { escape_formulas: true, quoted: true, eof: false })},${alias}`;
    });
}
