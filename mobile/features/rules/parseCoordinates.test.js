import { coordinatesTextSchema } from './parseCoordinates';

test.each([
    '51.5, -0.125',
    ' 51.5 -0.125 ',
    '51.5,-0.125',
    '51,5; −0,125',
    '51,5, -0,125',
    '(51.5, -0.125)',
    '51.5° N, 0.125° W',
    '51°30\'00"N 0°7\'30"w',
])('parses %s', (text) => {
    const { latitude, longitude } = coordinatesTextSchema.parse(text);

    expect(latitude).toBeCloseTo(51.5);
    expect(longitude).toBeCloseTo(-0.125);
});

test.each(['', 'London', '51.5', '51,5', '91, 0', '0, 181', '1'.repeat(5000)])('rejects invalid text %#', (text) => {
    expect(coordinatesTextSchema.safeParse(text).success).toBe(false);
});
