import fc from 'fast-check';
import { getTimeTicks, getValueTicks } from './chartScales';

test('returns round value ticks', () => {
    expect(getValueTicks(16.4, 21.5, 1)).toEqual([16, 18, 20, 22]);
});

test('returns two to six value ticks that span any range', () => {
    const reading = fc.integer({ min: -1e6, max: 1e6 }).map((hundredths) => hundredths / 100);
    const property = fc.property(reading, reading, (first, second) => {
        const [min, max] = [Math.min(first, second), Math.max(first, second)];
        const ticks = getValueTicks(min, max, 0.05);
        return ticks.length >= 2 && ticks.length <= 6 && ticks[0] <= min && ticks.at(-1) >= max;
    });

    fc.assert(property, { seed: 1, examples: [[20, 20]] });
});

test('keeps time ticks on wall-clock hours across a DST change', () => {
    const ticks = getTimeTicks(Date.parse('2027-03-28T00:00Z'), Date.parse('2027-03-28T23:00Z'), 'Europe/London');

    expect(ticks.map(({ timeMs, label }) => [new Date(timeMs).getUTCHours(), label])).toEqual([
        [0, '00'],
        [5, '06'],
        [11, '12'],
        [17, '18'],
    ]);
});
