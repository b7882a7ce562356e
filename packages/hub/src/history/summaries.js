/**
 * Groups numeric readings, oldest first, into buckets of `bucketMs` that start at `fromMs`. A reading holds until
 * the next one, so `mean` is weighted by time; `initialValue` is the value in force at `fromMs`, if known.
 * Buckets without a reading are left out.
 */
export function summarizeReadings(readings, { fromMs, toMs, bucketMs, initialValue }) {
    const readingsByBucketStart = new Map();
    for (const reading of readings) {
        const startMs = fromMs + Math.floor((reading.at - fromMs) / bucketMs) * bucketMs;
        if (!readingsByBucketStart.has(startMs)) {
            readingsByBucketStart.set(startMs, []);
        }
        readingsByBucketStart.get(startMs).push(reading);
    }
    const buckets = [];
    for (const [startMs, bucketReadings] of readingsByBucketStart) {
        const carriedValue = buckets.at(-1)?.last ?? initialValue ?? bucketReadings[0].value;
        buckets.push(summarizeBucket(bucketReadings, startMs, Math.min(startMs + bucketMs, toMs), carriedValue));
    }
    return buckets;
}

function summarizeBucket(readings, startMs, endMs, carriedValue) {
    const bucket = { at: startMs, mean: 0, min: carriedValue, max: carriedValue, sum: 0, last: carriedValue };
    let weightedSum = 0;
    let heldSinceMs = startMs;
    for (const { at, value } of readings) {
        weightedSum += bucket.last * (at - heldSinceMs);
        heldSinceMs = at;
        bucket.min = Math.min(bucket.min, value);
        bucket.max = Math.max(bucket.max, value);
        bucket.sum += value;
        bucket.last = value;
    }
    bucket.mean = (weightedSum + bucket.last * (endMs - heldSinceMs)) / (endMs - startMs);
    return bucket;
}

/** Returns one `{ at, value }` per bucket of the range. A bucket without readings repeats the last value. */
export function fillBuckets(buckets, { fromMs, toMs, bucketMs, initialValue }) {
    const bucketsByIndex = new Map(buckets.map((bucket) => [Math.floor((bucket.at - fromMs) / bucketMs), bucket]));
    const points = [];
    let carriedValue = initialValue;
    for (let index = 0; fromMs + index * bucketMs < toMs; index += 1) {
        const bucket = bucketsByIndex.get(index);
        const value = bucket?.mean ?? carriedValue;
        carriedValue = bucket?.last ?? carriedValue;
        if (value !== undefined) {
            points.push({ at: fromMs + index * bucketMs, value: Math.round(value * 100) / 100 });
        }
    }
    return points;
}
