/** Splits points into runs that contain no gap. A gap is a point whose value is not a number. */
export function splitAtGaps(points) {
    const runs = [[]];
    for (const point of points) {
        if (Number.isFinite(point.value)) {
            runs.at(-1).push(point);
        } else {
            runs.push([]);
        }
    }
    return runs.filter((run) => run.length > 0);
}

/** Adds the corners that hold each value until the next point, and the last one until `endMs`. */
export function addStepCorners(points, endMs) {
    return points.flatMap((point, index) => [
        point,
        { timeMs: points[index + 1]?.timeMs ?? endMs, value: point.value },
    ]);
}

/** Returns the point in force at `timeMs`, or undefined before the first one. */
export function findPointAt(points, timeMs) {
    return points.findLast((point) => point.timeMs <= timeMs);
}
