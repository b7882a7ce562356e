import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createDevReceipt } from '../../dev/billing/devReceipts.js';
import {
    addHub,
    createOwnedNetwork,
    createUser,
    getSortedOutcomes,
    listDocumentIds,
    readDocument,
} from './testing/testFunctions.js';

// The emulator resolves each conflict only after a lock timeout, so these tests wait for theirs in parallel.
describe('concurrent calls', { concurrency: true }, () => {
    test('two redemptions of one code admit one member', async () => {
        const { owner, networkId, networkPath } = await createOwnedNetwork();
        const { code } = await owner.callFunction('createInvite', { networkId });
        const guests = await Promise.all([createUser(), createUser()]);

        const outcomes = await getSortedOutcomes(guests.map((guest) => guest.callFunction('redeemInvite', { code })));

        assert.deepEqual(outcomes, ['INVITE_USED', 'OK']);
        assert.equal((await listDocumentIds(`${networkPath}/memberships`)).length, 2);
    });

    test('invites cannot exceed memberLimit', async () => {
        const { owner, networkId } = await createOwnedNetwork({ memberLimit: 2 });

        const outcomes = await getSortedOutcomes(
            ['Sam', 'Kim', 'Lee'].map((label) => owner.callFunction('createInvite', { networkId, label })),
        );

        assert.deepEqual(outcomes, ['MEMBER_LIMIT_REACHED', 'MEMBER_LIMIT_REACHED', 'OK']);
    });

    test('device additions cannot exceed deviceLimit', async () => {
        const home = await createOwnedNetwork({ deviceLimit: 1 });
        const gateway = await addHub(home);

        const outcomes = await getSortedOutcomes(
            ['slot1', 'slot2', 'slot3'].map((slotId) => gateway.callFunction('reserveDeviceSlot', { slotId })),
        );

        assert.deepEqual(outcomes, ['DEVICE_LIMIT_REACHED', 'DEVICE_LIMIT_REACHED', 'OK']);
        assert.equal((await readDocument(home.networkPath)).deviceCount, 1);
    });

    test('gateway registrations cannot exceed siteLimit', async () => {
        const home = await createOwnedNetwork();

        const outcomes = await getSortedOutcomes([addHub(home), addHub(home)]);

        assert.deepEqual(outcomes, ['OK', 'SITE_LIMIT_REACHED']);
    });

    test('new networks cannot exceed the free limit', async () => {
        const { owner } = await createOwnedNetwork();

        const outcomes = await getSortedOutcomes(
            ['Shop', 'Cabin'].map((name) => owner.callFunction('createNetwork', { name })),
        );

        assert.deepEqual(outcomes, ['NETWORK_LIMIT_REACHED', 'OK']);
    });

    test('one receipt upgrades one network', async () => {
        const homes = await Promise.all([createOwnedNetwork(), createOwnedNetwork()]);
        const receipt = createDevReceipt('plus');

        const outcomes = await getSortedOutcomes(
            homes.map(({ owner, networkId }) => owner.callFunction('confirmPurchase', { networkId, receipt })),
        );

        assert.deepEqual(outcomes, ['OK', 'RECEIPT_USED']);
    });
});
