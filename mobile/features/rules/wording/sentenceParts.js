// A sentence is an array of parts: plain strings, and `{ text, emphasis }` for what the editor highlights.

export const emphasizeName = (text) => ({ text, emphasis: 'name' });
export const emphasizeValue = (text) => ({ text, emphasis: 'value' });

/** Joins arrays of parts as "A, B and C". */
export function joinClauses(clauses, conjunction) {
    const getSeparator = (index) => (index === clauses.length - 1 ? ` ${conjunction} ` : ', ');
    return clauses.flatMap((clause, index) => (index === 0 ? clause : [getSeparator(index), ...clause]));
}

export function formatSentence(parts) {
    return parts.map((part) => part.text ?? part).join('');
}

export function lowercaseFirst(text) {
    return text.charAt(0).toLowerCase() + text.slice(1);
}
