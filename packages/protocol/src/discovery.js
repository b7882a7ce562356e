/** Gateways and kit devices advertise `_ingle._tcp`. mDNS libraries take the type without underscore and protocol. */
export const SERVICE_TYPE = 'ingle';
export const DEFAULT_GATEWAY_PORT = 7420;

const ROLES = ['gateway', 'device'];

/** The record holds no names, because anyone on the local network can read it. */
export function createTxtRecord({ role, id, isPaired }) {
    return { role, id, paired: isPaired ? '1' : '0' };
}

/** Returns `{ role, id, isPaired }`, or null if `txtRecord` is not an Ingle record. */
export function parseTxtRecord(txtRecord) {
    const { role, id, paired } = txtRecord ?? {};
    return ROLES.includes(role) && typeof id === 'string' ? { role, id, isPaired: paired === '1' } : null;
}
