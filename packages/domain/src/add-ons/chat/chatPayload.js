import { getAlias } from '../idMapping.js';
import { createPayload } from '../payload.js';
import { isResourceGranted } from '../scopes.js';
import { correctSpelling, splitWords } from './spelling.js';
import { TOKENS_BY_WORD } from './vocabulary.js';

export const MAX_MESSAGE_LENGTH = 200;

// A longer number is no setting, and could be a phone number.
const NUMBER_PATTERN = /^-?\d{1,3}([.,]\d{1,2})?$/;
const MISSPELLED_OFF_PATTERN = /\b(turn|switch)\s+of\b|\bof(?=\W*$)/i;

const listAliases = (names) => names.map(({ alias }) => alias);

/** Returns the longest of `names` that `words` starts with; several if they are equally long. */
function findLeadingNames(words, names) {
    const matches = names.filter((name) => name.words.every((word, index) => word === words[index]));
    const maxWordCount = Math.max(...matches.map((name) => name.words.length));
    return matches.filter((name) => name.words.length === maxWordCount);
}

/** Returns the token that `words` starts with, and the number of words that it covers. */
function readToken(words, names) {
    const [word] = words;
    const wholeNames = findLeadingNames(words, names);
    const wordCount = wholeNames[0]?.words.length ?? 1;
    const knownToken = NUMBER_PATTERN.test(word)
        ? { number: Number(word.replace(',', '.')) }
        : TOKENS_BY_WORD.get(word);
    if (wordCount > 1 || (wholeNames.length > 0 && !knownToken)) {
        return { token: { ids: listAliases(wholeNames) }, wordCount };
    }
    if (knownToken) {
        // A device may be named after its kind: "Thermostat".
        const isAlsoName = knownToken.kind && wholeNames.length > 0;
        return { token: isAlsoName ? { ...knownToken, ids: listAliases(wholeNames) } : knownToken, wordCount };
    }
    const partialNames = names.filter((name) => name.words.includes(word) || name.words.join('') === word);
    return { token: partialNames.length > 0 ? { ids: listAliases(partialNames) } : { term: 'unknown' }, wordCount };
}

function tokenizeMessage(text, names) {
    const knownWords = new Set([...TOKENS_BY_WORD.keys(), ...names.flatMap(({ words }) => words)]);
    const words = splitWords(text.replace(MISSPELLED_OFF_PATTERN, '$&f')).map((word) =>
        correctSpelling(word, knownWords),
    );
    const tokens = [];
    while (words.length > 0) {
        const { token, wordCount } = readToken(words, names);
        words.splice(0, wordCount);
        tokens.push(token);
    }
    return tokens.filter(({ term }) => term !== 'filler');
}

/**
 * Returns what Chat control receives for one message: the usual payload, and `message.tokens` instead of the text.
 * A name becomes `{ ids }`, the aliases of what it could mean. A word outside the vocabulary becomes the term `unknown`.
 */
export function createChatPayload({ text, temperatureUnit, resources, zones }, installation) {
    const grantedResources = resources.filter((resource) => isResourceGranted(resource, installation.grantedScopes));
    const names = [...grantedResources, ...zones]
        .map(({ id, name }) => ({ alias: getAlias(installation.idKey, id), words: splitWords(name) }))
        .filter(({ words }) => words.length > 0);
    const message = { tokens: tokenizeMessage(text, names), hasQuestionMark: text.includes('?'), temperatureUnit };
    return { message, ...createPayload({ resources: grantedResources }, installation) };
}
