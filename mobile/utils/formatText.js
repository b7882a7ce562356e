export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "A, B and C". */
export function formatList(items, conjunction = 'and') {
    if (items.length <= 1) {
        return items.join('');
    }
    return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalizeFirst(text) {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}
