import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createDevReceipt } from '../../../dev/billing/devReceipts.js';
import { assertErrorCode, createCaller, createOwnedNetwork, readDocument } from '../testing/testFunctions.js';

function runSetPlan(...scriptArguments) {
    const scriptPath = path.join(import.meta.dirname, '../../scripts/setPlan.js');
    return promisify(execFile)(process.execPath, [scriptPath, ...scriptArguments]);
}

async function readPlan(networkPath) {
    const { planTier, deviceLimit, memberLimit, addOnLimit, siteLimit } = await readDocument(networkPath);
    return [planTier, deviceLimit, memberLimit, addOnLimit, siteLimit];
}

test('confirmPurchase applies the plan of the verified receipt', async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();

    await owner.callFunction('confirmPurchase', { networkId, receipt: createDevReceipt('plus'), planTier: 'pro' });

    assert.deepEqual(await readPlan(networkPath), ['plus', 50, 8, 6, 2]);
});

test('confirmPurchase keeps the plan when the verifier rejects the receipt', async () => {
    const { owner, networkId, networkPath } = await createOwnedNetwork();

    await assertErrorCode(owner.callFunction('confirmPurchase', { networkId, receipt: 'plus' }), 'RECEIPT_INVALID');

    assert.deepEqual(await readPlan(networkPath), ['free', 10, 3, 2, 1]);
});

test('a receipt stays used after its network is deleted', async () => {
    const { owner, networkId } = await createOwnedNetwork();
    const receipt = createDevReceipt('pro');
    await owner.callFunction('confirmPurchase', { networkId, receipt });
    await owner.callFunction('deleteNetwork', { networkId });

    const shop = await owner.callFunction('createNetwork', { name: 'Shop' });

    await assertErrorCode(owner.callFunction('confirmPurchase', { ...shop, receipt }), 'RECEIPT_USED');
});

test('the production entry point accepts no receipt', async () => {
    // Imported here, after the test helpers have pointed the environment at the emulators.
    const { default: productionFunctions } = await import('../index.cjs');
    const { owner, networkId } = await createOwnedNetwork();
    const caller = createCaller(owner.requestAuth, productionFunctions);

    const call = caller.callFunction('confirmPurchase', { networkId, receipt: createDevReceipt('pro') });

    await assertErrorCode(call, 'PURCHASES_UNAVAILABLE');
});

test("the setPlan script sets a network's tier and limits", async () => {
    const { networkId, networkPath } = await createOwnedNetwork();

    await runSetPlan(networkId, 'pro');

    assert.deepEqual(await readPlan(networkPath), ['pro', 500, 50, 20, 10]);
});

test('the setPlan script prints its usage for an unknown tier', async () => {
    await assert.rejects(runSetPlan('network1', 'gold'), { code: 2, stderr: /NETWORK_ID free\|plus\|pro/ });
});
