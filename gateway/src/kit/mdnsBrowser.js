import { networkInterfaces } from 'node:os';
import { isLoopbackHost } from '@ingle/device-kit/host/loopback';
import { getBackoffDelayMs } from '@ingle/protocol/backoff';
import { SERVICE_TYPE, parseTxtRecord } from '@ingle/protocol/discovery';

const SERVICE_NAME = `_${SERVICE_TYPE}._tcp.local`;
// RFC 6762 asks for at least 1 s between queries, which is the backoff delay from this count on.
const INITIAL_BACKOFF_COUNT = 3;

/** Returns `[{ id, address: { host, port } }]` for the Ingle services that an mDNS response resolves completely. */
export function listServices({ answers, additionals }) {
    const records = [...answers, ...additionals].filter(({ ttl }) => ttl > 0);
    const findData = (type, name) => records.find((record) => record.type === type && record.name === name)?.data;
    return records
        .filter(({ type, name }) => type === 'SRV' && name.endsWith(SERVICE_NAME))
        .flatMap(({ name, data: { target, port } }) => {
            const txtEntries = (findData('TXT', name) ?? []).map((entry) => entry.toString().split('='));
            const service = parseTxtRecord(Object.fromEntries(txtEntries));
            const host = findData('A', target);
            return service && host ? [{ id: service.id, address: { host, port } }] : [];
        });
}

function findInterfaceAddress(interfaceName) {
    return networkInterfaces()[interfaceName]?.find(({ family }) => family === 'IPv4')?.address;
}

/**
 * Returns the kit driver's `discovery`, or null for a loopback `host`. It loads its library at the first watch, and
 * has a socket only while a service is watched.
 */
export function createMdnsBrowser({ host, interfaceName, logger }) {
    if (isLoopbackHost(host)) {
        return null;
    }
    const watchers = new Set();
    let socket = null;
    let queryTimer;

    const logFailure = (error) => logger.warn({ err: error }, 'mDNS browsing failed');

    function handleResponse(response) {
        for (const { id, address } of listServices(response)) {
            watchers.forEach((watcher) => watcher.id === id && watcher.onAddress(address));
        }
    }

    function closeSocket() {
        socket?.destroy();
        socket = null;
    }

    /** Each query has a new socket, because the gateway's own address may have changed. */
    async function sendQuery() {
        const { default: createMdnsSocket } = await import('multicast-dns');
        closeSocket();
        const interfaceAddress = findInterfaceAddress(interfaceName);
        if (watchers.size > 0 && (interfaceAddress || !interfaceName)) {
            socket = createMdnsSocket({ bind: '0.0.0.0', interface: interfaceAddress });
            socket.on('response', handleResponse).on('error', logFailure).query(SERVICE_NAME, 'PTR');
        }
    }

    function scheduleQuery(delayMs, backoffCount) {
        clearTimeout(queryTimer);
        queryTimer = setTimeout(() => {
            scheduleQuery(getBackoffDelayMs(backoffCount), backoffCount + 1);
            sendQuery().catch(logFailure);
        }, delayMs);
    }

    return {
        watchService(id, onAddress) {
            const watcher = { id, onAddress };
            watchers.add(watcher);
            scheduleQuery(0, INITIAL_BACKOFF_COUNT);
            return function stopWatching() {
                watchers.delete(watcher);
                if (watchers.size === 0) {
                    clearTimeout(queryTimer);
                    closeSocket();
                }
            };
        },
    };
}
