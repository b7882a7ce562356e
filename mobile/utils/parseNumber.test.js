import { parseNumber } from './parseNumber';

test.each([
    ['21.5', 21.5],
    ['21,5', 21.5],
    [' 21,5 °C ', 21.5],
    ['21.', 21],
    [',5', 0.5],
    ['−3', -3],
    ['+40%', 40],
    ['２１．５', 21.5],
])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '-', 'warm', '1,2,3', '1e3', '0x10', '2 1', 'Infinity'])('returns NaN for %j', (text) => {
    expect(parseNumber(text)).toBeNaN();
});
