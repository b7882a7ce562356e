import path from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { HISTORY_ARCHIVE_ID } from '@ingle/domain/add-ons/catalogue';
import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { DAY_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { addLocalDays, getLocalTime, getStartOfLocalDay, localDateSchema } from '@ingle/domain/localTime';
import { listGrantedResources } from '@ingle/hub/add-ons/homeData';
import { getInstallation, watchInstallations } from '@ingle/hub/add-ons/installations';
import { listChanges } from '@ingle/hub/add-ons/resourceHistory';
import { READING_RETENTION_MS } from '@ingle/hub/history/recorderFeature';
import * as z from 'zod';
import { createTaskQueue } from '../taskQueue.js';

// The oldest day within the retention period is already incomplete.
const COMPLETE_DAY_COUNT = READING_RETENTION_MS / DAY_MS - 1;

const importArchiveFiles = () => import('./archiveFiles.js');

/** History archive: one CSV file for each past local day, in a subdirectory of `rootDirectory` per installation. */
export function createHistoryArchiveFeature(context, rootDirectory) {
    const { clock, settings, registry, replica, logger } = context;
    const queueArchiving = createTaskQueue(archiveMissingDays, handleFailure);
    let cancelTimer;
    let isStopped = false;
    let errorCode = null;
    // A day without changes has no file, so only this keeps it from being read again on every request.
    let completedPass = null;

    const getCurrentInstallation = () => (isStopped ? undefined : getInstallation(context, HISTORY_ARCHIVE_ID));
    const getDirectory = ({ installationId }) => path.join(rootDirectory, installationId);
    const getDayStartMs = (date) => getStartOfLocalDay(date, settings.getTimeZone());

    function handleFailure(error) {
        if (error.code !== 'ADD_ON_GRANT_CHANGED') {
            errorCode = 'ARCHIVE_WRITE_FAILED';
            logger.warn({ err: error }, 'History archive failed to write');
        }
    }

    /** Yields one payload per resource, so that a large home neither fills the memory nor delays a command. */
    async function* generatePayloads(installation, date) {
        const scopes = installation.grantedScopes;
        const range = { fromMs: getDayStartMs(date), toMs: getDayStartMs(addLocalDays(date, 1)) };
        for (const resource of listGrantedResources(context, scopes)) {
            await yieldToEventLoop();
            if (!isDeepStrictEqual(getCurrentInstallation(), installation)) {
                throw new IngleError('ADD_ON_GRANT_CHANGED', `The installation changed while writing date=${date}`);
            }
            const changes = listChanges(context, resource, { scopes, range });
            yield createPayload({ resources: [{ ...resource, changes }] }, installation);
        }
    }

    async function archiveMissingDays() {
        cancelTimer?.();
        const installation = getCurrentInstallation();
        if (!installation) {
            return;
        }
        const today = getLocalTime(clock.getWallTimeMs(), settings.getTimeZone()).localDate;
        cancelTimer = clock.startWallTimer(getDayStartMs(addLocalDays(today, 1)), queueArchiving);
        if (isDeepStrictEqual(completedPass, { installation, today })) {
            return;
        }
        const { listArchiveFiles, writeArchiveFile } = await importArchiveFiles();
        const files = await listArchiveFiles(getDirectory(installation));
        for (let dayOffset = -COMPLETE_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
            const date = addLocalDays(today, dayOffset);
            if (!files.some((file) => file.date === date)) {
                await writeArchiveFile(getDirectory(installation), date, generatePayloads(installation, date));
            }
        }
        completedPass = { installation, today };
        errorCode = null;
    }

    function requireInstallation() {
        const installation = getCurrentInstallation();
        if (!installation) {
            throw new IngleError('ADD_ON_NOT_INSTALLED', `addOnId=${HISTORY_ARCHIVE_ID} is not installed`);
        }
        return installation;
    }

    /** Waits for the days that are being written, and retries a failed write. */
    async function listFiles() {
        await queueArchiving();
        const directory = getDirectory(requireInstallation());
        const { listArchiveFiles } = await importArchiveFiles();
        return { files: await listArchiveFiles(directory), errorCode };
    }

    /** Names are added here, for the owner. They never reach the stored files. */
    async function readFile({ date, offset, includesNames }) {
        const installation = requireInstallation();
        const { addNameColumns, readArchivePage } = await importArchiveFiles();
        const page = await readArchivePage(getDirectory(installation), date, offset);
        const resourcesByAlias = indexByAlias(installation.idKey, registry.listResources());

        function getNames(alias) {
            const resource = resourcesByAlias.get(alias);
            return [resource?.name ?? '', replica.getDocument('zones', resource?.zoneId)?.name ?? ''];
        }

        return includesNames ? { ...page, text: addNameColumns(page.text, getNames) } : page;
    }

    watchInstallations(context, (addOnId) => addOnId === HISTORY_ARCHIVE_ID && queueArchiving());

    return {
        requestHandlers: {
            listArchiveFiles: { audience: 'owner', schema: z.object({}), handleRequest: listFiles },
            readArchiveFile: {
                audience: 'owner',
                schema: z.object({
                    date: localDateSchema,
                    offset: z.int32().min(0).default(0),
                    includesNames: z.boolean().default(false),
                }),
                handleRequest: readFile,
            },
        },
        start() {
            queueArchiving();
        },
        stop() {
            isStopped = true;
            return queueArchiving();
        },
    };
}
