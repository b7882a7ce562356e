/** `runRegisteredTasks()` does what the system would do periodically. */
export function createBackgroundTasksFake() {
    const definedTasks = new Map();
    const registeredNames = new Set();
    return {
        define: (taskName, runTask) => definedTasks.set(taskName, runTask),
        register: async (taskName) => registeredNames.add(taskName),
        runRegisteredTasks: () => Promise.all([...registeredNames].map((taskName) => definedTasks.get(taskName)())),
    };
}
