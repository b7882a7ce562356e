const MAX_INLINE_LENGTH = 120;

const isObject = (value) => typeof value === 'object' && value !== null;

/** Spaces after the commas let a long line wrap. */
function formatInline(value) {
    return JSON.stringify(value, null, 1).replace(/\n\s*/g, ' ');
}

/**
 * Returns `value` as lines of JSON, each `{ depth, key?, text }`, for a virtualized list. A short object and an array
 * of scalars take one line.
 */
export function listJsonLines(value, { key, depth = 0, suffix = '' } = {}) {
    const entries = isObject(value) ? Object.entries(value) : [];
    const hasNestedObject = entries.some(([, item]) => isObject(item));
    if (!hasNestedObject || (depth > 0 && JSON.stringify(value).length <= MAX_INLINE_LENGTH)) {
        return [{ depth, key, text: formatInline(value) + suffix }];
    }
    const isArray = Array.isArray(value);
    const itemLines = entries.flatMap(([itemKey, item], index) =>
        listJsonLines(item, {
            key: isArray ? undefined : itemKey,
            depth: depth + 1,
            suffix: index < entries.length - 1 ? ',' : '',
        }),
    );
    return [{ depth, key, text: isArray ? '[' : '{' }, ...itemLines, { depth, text: (isArray ? ']' : '}') + suffix }];
}
