import { IngleError } from '@ingle/domain/errors';
import { idSchema, nameSchema } from '@ingle/domain/fields';
import { RADIO_KINDS, securityPinSchema } from '@ingle/domain/radios/inclusion';
import * as z from 'zod';
import { createRadio } from './radio.js';

/**
 * The Zigbee and Z-Wave drivers, and the requests with which the owner adds and removes their nodes.
 * `adaptersByKind` holds the `connectAdapter` function of each configured radio.
 */
export function createInclusionFeature(context, adaptersByKind) {
    const radios = RADIO_KINDS.map((kind) => createRadio(context, kind, adaptersByKind[kind]));

    /** The server checks the limit again for each node, when its slot is reserved. */
    function startInclusion(radio) {
        const [network] = context.replica.listDocuments('network');
        if (network && network.deviceCount >= network.deviceLimit) {
            const { deviceCount, deviceLimit: limit } = network;
            throw new IngleError('DEVICE_LIMIT_REACHED', `deviceCount=${deviceCount} has reached limit=${limit}`, {
                limit,
            });
        }
        return radio.inclusion.startInclusion();
    }

    function stopInclusion({ inclusion }) {
        inclusion.stopExclusions();
        return inclusion.stopInclusion();
    }

    function createRadioHandler(fields, handleRequest) {
        return {
            audience: 'owner',
            schema: z.object({ kind: z.enum(RADIO_KINDS), ...fields }),
            handleRequest(params) {
                const radio = radios.find(({ kind }) => kind === params.kind);
                return handleRequest(radio, params);
            },
        };
    }

    return {
        // Not awaited: an adapter can take many seconds to start, or be absent.
        start: () => radios.forEach((radio) => radio.connect()),
        stop: () => Promise.all(radios.map((radio) => radio.stop())),
        drivers: Object.fromEntries(radios.map(({ kind, driver }) => [kind, driver])),
        collections: {
            radios: {
                listIds: () => radios.map(({ id }) => id),
                getItem: (id, viewer) => (viewer.isOwner ? radios.find((radio) => radio.id === id).getItem() : null),
            },
        },
        requestHandlers: {
            startInclusion: createRadioHandler({}, startInclusion),
            stopInclusion: createRadioHandler({}, stopInclusion),
            submitSecurityPin: createRadioHandler({ pin: securityPinSchema.nullable() }, (radio, { pin }) =>
                radio.inclusion.submitPin(pin),
            ),
            setUpNode: createRadioHandler(
                { address: idSchema, name: nameSchema, zoneId: idSchema.nullable().default(null) },
                (radio, params) => radio.setUpNode(params),
            ),
            removeNode: createRadioHandler(
                { address: idSchema, isForced: z.boolean().default(false) },
                (radio, params) => radio.removePendingNode(params),
            ),
        },
    };
}
