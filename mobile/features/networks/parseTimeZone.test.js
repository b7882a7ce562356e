import { parseTimeZone } from './parseTimeZone';

test.each([
    ['London', 'Europe/London'],
    [' new york ', 'America/New_York'],
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['europe / berlin', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['utc', 'UTC'],
])('reads "%s" as %s', (text, expectedTimeZone) => {
    expect(parseTimeZone(text)).toBe(expectedTimeZone);
});

test.each(['', 'Atlantis', 'BST', 'Europe/'])('refuses "%s"', (text) => {
    expect(parseTimeZone(text)).toBeNull();
});
