import { timeZoneSchema } from '@ingle/domain/localTime';

const REGIONS = ['Europe', 'America', 'Asia', 'Africa', 'Australia', 'Pacific', 'Atlantic', 'Indian'];

/**
 * Returns the IANA name for a zone's name or city as people type it, such as "new york", or null.
 * Hermes lacks `Intl.supportedValuesOf`, so there is no list to choose from.
 */
export function parseTimeZone(text) {
    const name = text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/_/g, ' ')
        .trim()
        .toLowerCase()
        .replace(/\s*\/\s*/g, '/')
        .replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
        .replace(/\s+/g, '_');
    if (name === 'Utc') {
        return 'UTC';
    }
    // An abbreviation is not a candidate: Intl reads "BST" as Bangladesh, and "EST" as having no summer time.
    const candidates = name.includes('/') ? [name] : REGIONS.map((region) => `${region}/${name}`);
    return candidates.find((candidate) => timeZoneSchema.safeParse(candidate).success) ?? null;
}
