const COUNT_WORDS = { 1: 'once', 2: 'twice' };

/** Returns "would have run 11 times" or "would not have run". */
export function describeBacktest({ firingCount }) {
    return firingCount === 0
        ? 'would not have run'
        : `would have run ${COUNT_WORDS[firingCount] ?? `${firingCount} times`}`;
}
