/**
 * Returns a function that runs `task` after its current run, if any. Calls made before that run starts share it.
 * The returned promise never rejects: a failure goes to `onError`.
 */
export function createTaskQueue(task, onError) {
    let lastRun = Promise.resolve();
    let isQueued = false;

    function startTask() {
        isQueued = false;
        return task();
    }

    return function queueTask() {
        if (!isQueued) {
            isQueued = true;
            lastRun = lastRun.then(startTask).catch(onError);
        }
        return lastRun;
    };
}
