const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Opens a subscribed session directly on a hub, and keeps the items that it is sent, as the app does. */
export async function connectTestClient(hub, { publicKey, isRemote }) {
    const itemsByKey = new Map();

    function handleEvent(liveEvent) {
        const event = cloneJson(liveEvent);
        client.events.push(event);
        if (event.snapshotPage?.isFirst) {
            itemsByKey.clear();
        }
        event.changes.forEach((change) => itemsByKey.set(`${change.collection}/${change.id}`, change));
    }

    const client = {
        events: [],
        closeErrorCode: null,
        sendRequest: async (method, params = {}) => cloneJson(await session.handleRequest(method, cloneJson(params))),
        executeCommand: (action) => client.sendRequest('executeCommand', action),
        getItem: (collection, id) => itemsByKey.get(`${collection}/${id}`)?.item ?? undefined,
        listItems: (collection) =>
            [...itemsByKey.values()]
                .filter((change) => change.collection === collection && change.item)
                .map(({ item }) => item),
    };
    const session = hub.openSession({
        publicKey,
        isRemote,
        sendEvent: handleEvent,
        close: (errorCode) => (client.closeErrorCode = errorCode),
    });
    await client.sendRequest('subscribe');
    return client;
}
