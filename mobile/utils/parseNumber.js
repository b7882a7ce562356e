const DECIMAL_PATTERN = /^([+-]?) ?(\d+\.?\d*|\.\d+) ?(?:%|°[cf]?)?$/i;

/**
 * Parses a decimal number as people type it: with a decimal comma or point, a typographic minus, full-width digits,
 * surrounding spaces or a trailing degree or percent sign. Returns NaN for anything else.
 */
export function parseNumber(text) {
    const normalizedText = text.normalize('NFKC').trim().replace(/[−–]/, '-').replace(',', '.');
    const match = DECIMAL_PATTERN.exec(normalizedText);
    return match ? Number(match[1] + match[2]) : NaN;
}
