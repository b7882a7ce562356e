import { connectPhone } from '../../dev/gateway/connectPhone.js';
import { pairGateway } from '../../dev/gateway/pairGateway.js';
import { spawnUnpairedGateway } from './networkSteps.js';

/** Pairs a further gateway, with one switch, to `home`, and returns it. */
export async function addSite({ home: { owner, networkId }, localNetwork, cleanupStack }, { siteName, switchName }) {
    const gateway = await spawnUnpairedGateway(cleanupStack);
    await pairGateway({ gateway, owner, networkId, siteName });
    await localNetwork.addGateway(gateway);
    const client = await connectPhone({ gateway, account: owner, networkId });
    await client.sendRequest('addSimulatedDevice', { model: 'switch', name: switchName });
    client.close();
    return gateway;
}
