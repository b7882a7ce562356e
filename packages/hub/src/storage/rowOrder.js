import * as z from 'zod';

/** The position of a reading or log entry. `sequence` orders rows of the same millisecond. */
const cursorSchema = z.object({ at: z.number(), sequence: z.int() });

export const LATEST_CURSOR = { at: Number.MAX_SAFE_INTEGER, sequence: 0 };

/** The parameters of a paged request, newest first. */
export const pageRequestSchema = z.object({
    cursor: cursorSchema.nullish().transform((cursor) => cursor ?? LATEST_CURSOR),
    limit: z.int().min(1).max(100).default(30),
});

export function compareRows(first, second) {
    return first.at - second.at || first.sequence - second.sequence;
}

/** Turns up to `limit + 1` rows into a page; the extra row shows that another page follows. */
export function createPage(rows, limit) {
    const entries = rows.slice(0, limit);
    const lastEntry = entries.at(-1);
    return { entries, nextCursor: rows.length > limit ? { at: lastEntry.at, sequence: lastEntry.sequence } : null };
}
