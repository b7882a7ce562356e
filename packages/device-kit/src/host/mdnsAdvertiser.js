import { SERVICE_TYPE, createTxtRecord } from '@ingle/protocol/discovery';
import { isLoopbackHost } from './loopback.js';

/**
 * Returns an advertiser of one `_ingle._tcp` service on `interfaceName`, by default on every interface.
 * Returns null for a loopback `host`, which no other machine could reach.
 * It loads its library only after the optional promise `ready` resolves.
 */
export function createMdnsAdvertiser({ host, interfaceName, logger, ready = Promise.resolve() }) {
    if (isLoopbackHost(host)) {
        return null;
    }
    let responder;
    let service;
    let lastUpdate = ready;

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
