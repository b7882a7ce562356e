import { SERVICE_TYPE, createTxtRecord } from '@ingle/protocol/discovery';
import { waitForReconnections } from '../startup.js';

export function isLoopbackHost(host) {
    return /^(localhost$|127\.|::1$)/.test(host);
}

/**
 * Returns an advertiser of one `_ingle._tcp` service on `interfaceName`, by default on every interface.
 * Returns null for a loopback `host`, which no other machine could reach.
 */
export function createMdnsAdvertiser({ host, interfaceName, logger }) {
    if (isLoopbackHost(host)) {
        return null;
    }
    let responder;
    let service;
    let lastUpdate = waitForReconnections();

    async function applyUpdate({ port, ...record }) {
        const txt = createTxtRecord(record);
        if (service) {
            service.updateTxt(txt);
            return;
        }
        const { getResponder } = await import('@homebridge/ciao');
        responder = getResponder({ interface: interfaceName });
        service = responder.createService({ name: `ingle-${record.id.slice(0, 12)}`, type: SERVICE_TYPE, port, txt });
        await service.advertise();
    }

    return {
        /** Publishes `{ port, role, id, isPaired }`, or updates the published record. */
        advertiseService(description) {
            lastUpdate = lastUpdate
                .then(() => applyUpdate(description))
                .catch((error) => logger.error({ err: error }, 'mDNS advertising failed'));
        },
        async stop() {
            await lastUpdate;
            await responder?.shutdown();
        },
    };
}
