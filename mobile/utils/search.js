function normalizeText(text) {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .toLowerCase();
}

/** True when every word of `query` occurs in one of `texts`, ignoring case, accents and apostrophes. */
export function matchesSearch(query, ...texts) {
    const searchedText = normalizeText(texts.join(' '));
    return normalizeText(query)
        .split(/\s+/)
        .every((word) => searchedText.includes(word));
}
