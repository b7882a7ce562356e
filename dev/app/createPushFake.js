import { createPermissionFake } from './createPermissionFake';

/** A PushService that records what it sends in `messages`. `openMessage(index)` taps one of them. */
export function createPushFake(initialPermission) {
    const permission = createPermissionFake(initialPermission);
    const messages = [];
    const openedMessages = [];
    let openListener = null;

    /** A tap that launches the app precedes the listener, and waits for it. */
    function reportOpenedMessages() {
        if (openListener) {
            openedMessages.splice(0).forEach(({ userId, data }) => openListener({ ...data, userId }));
        }
    }

    return {
        ...permission.controls,
        messages,
        register: permission.requestPermission,
        getPermission: async () => permission.getStatus(),
        async send(userId, title, body, data) {
            messages.push({ userId, title, body, data });
        },
        onOpen(listener) {
            openListener = listener;
            reportOpenedMessages();
            return () => {
                openListener = null;
            };
        },
        openMessage(index) {
            openedMessages.push(messages.at(index));
            reportOpenedMessages();
        },
    };
}
