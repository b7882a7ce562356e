import * as z from 'zod';

const MAX_PORT = 65535;
const hostnameSchema = z.hostname().regex(/[a-z]/);

function splitHostAndPort(authority) {
    if (z.ipv6().safeParse(authority).success) {
        return { host: authority };
    }
    const [, bracketedHost, host = bracketedHost, portText] = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/.exec(authority) ?? [];
    return { host, portText };
}

/** A numeric keypad may offer a comma for the dot, and a router's label may pad the octets with zeros. */
function normalizeHost(host = '') {
    const labels = host.replace(/[.,]$/, '').split(/[.,]/);
    return (labels.every((label) => /^\d+$/.test(label)) ? labels.map(Number) : labels).join('.');
}

/** Returns `{ host, port }` for a host name, IP address or URL as people type or paste it, or null if it is none. */
export function parseAddress(text, defaultPort) {
    const authority = text
        .toLowerCase()
        .replace(/\s/g, '')
        .replace(/^[a-z]+:\/\//, '')
        .replace(/\/.*$/, '');
    const parts = splitHostAndPort(authority);
    const host = normalizeHost(parts.host);
    const port = Number(parts.portText ?? defaultPort);
    const isValidHost = z.union([z.ipv4(), z.ipv6(), hostnameSchema]).safeParse(host).success;
    return isValidHost && port >= 1 && port <= MAX_PORT ? { host, port } : null;
}

export function formatAddress({ host, port }) {
    return `${host.includes(':') ? `[${host}]` : host}:${port}`;
}
