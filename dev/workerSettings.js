import { availableParallelism } from 'node:os';

export const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Babel allocates many short-lived objects, so a larger young generation saves garbage collection time. */
export const COMPILER_ENVIRONMENT = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };
