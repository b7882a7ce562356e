const MIN_CORRECTED_LENGTH = 5;
const WORD_PATTERN = /(?:\B-)?\d+(?:[.,]\d+)?|[\p{L}\p{M}]+|[%°:&]/gu;

/** Splits text into numbers, unit signs and lower-case words without accents or apostrophes. */
export function splitWords(text) {
    const normalizedText = text
        .replace(/º/g, '°')
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|['’]/g, '')
        .toLowerCase();
    return normalizedText.match(WORD_PATTERN) ?? [];
}

/** True if one insertion, deletion, substitution or transposition turns `first` into the different word `second`. */
function isOneEditApart(first, second) {
    let index = 0;
    while (first[index] === second[index]) {
        index += 1;
    }
    const isRestEqual = (firstOffset, secondOffset) =>
        first.slice(index + firstOffset) === second.slice(index + secondOffset);
    const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
    return isRestEqual(1, 0) || isRestEqual(0, 1) || isRestEqual(1, 1) || (isTransposed && isRestEqual(2, 2));
}

/** Returns the only one of `knownWords` that `word` is a misspelling of, else `word`. Equal length breaks a tie. */
export function correctSpelling(word, knownWords) {
    if (word.length < MIN_CORRECTED_LENGTH || knownWords.has(word)) {
        return word;
    }
    const matches = [...knownWords].filter((knownWord) => knownWord[0] === word[0] && isOneEditApart(word, knownWord));
    const bestMatches = matches.length > 1 ? matches.filter(({ length }) => length === word.length) : matches;
    return bestMatches.length === 1 ? bestMatches[0] : word;
}
