import { matchesSearch } from './search';

test('matches words in any order, ignoring case, accents and apostrophes', () => {
    expect(matchesSearch("  LAMP zoe's bed ", 'Zoë’s lamp', 'Bedroom')).toBe(true);
});

test('requires every word of the query', () => {
    expect(matchesSearch('lamp kitchen', 'Zoë’s lamp', 'Bedroom')).toBe(false);
});
