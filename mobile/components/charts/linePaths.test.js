import { addStepCorners, splitAtGaps } from './linePaths';

test('holds a step value until the gap that follows it', () => {
    const createPoints = (...pairs) => pairs.map(([timeMs, value]) => ({ timeMs, value }));

    const runs = splitAtGaps(addStepCorners(createPoints([0, 18], [10, null], [20, 21]), 30));

    expect(runs).toEqual([createPoints([0, 18], [10, 18]), createPoints([20, 21], [30, 21])]);
});
