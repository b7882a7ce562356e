import { createPermissionFake } from './createPermissionFake';

/** A PushService that records what it sends in `messages`. `openMessage(index)` taps one of them. */
export function createPushFake(initialPermission) {
    const permission = createPermissionFake(initialPermission);
    const messages = [];
    const openListeners = new Set();
    return {
        ...permission.controls,
        messages,
        register: permission.requestPermission,
        getPermission: async () => permission.getStatus(),
        async send(userId, title, body, data) {
            messages.push({ userId, title, body, data });
        },
        onOpen(listener) {
            openListeners.add(listener);
            return () => openListeners.delete(listener);
        },
        openMessage(index) {
            const { userId, data } = messages.at(index);
            openListeners.forEach((listener) => listener({ ...data, userId }));
        },
    };
}
