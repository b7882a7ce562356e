import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The shortest interval that Android allows. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks = {
    /** Must be called while the bundle loads: the system starts a task without mounting any component. */
    define(taskName, runTask) {
        defineTask(taskName, async () => {
            await runTask();
            return BackgroundTaskResult.Success;
        });
    },

    /** Asks the system to run a defined task periodically. */
    register(taskName) {
        return registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
};
