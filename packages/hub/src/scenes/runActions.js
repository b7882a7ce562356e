/**
 * Dispatches every action, in order and before it returns, so that no device waits for another.
 * Resolves to the actions, each with its command result.
 */
export function runActions(commands, actions, cause) {
    return Promise.all(
        actions.map(async (action) => Object.assign({}, action, await commands.executeCommand(action, cause))),
    );
}
