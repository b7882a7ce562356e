import { createAccount } from '../emulators/accounts.js';
import { registerPhone } from '../emulators/networks.js';
import { waitUntil } from '../gateway/waitUntil.js';
import { startHome } from '../startHome.js';
import { importDemoModules } from './demoContext.js';
import { DEMO_ZONES } from './layout.js';
import { simulateHistory } from './simulateHistory.js';

const MEMBER_PHONE_NAME = 'Pixel 9';
const MEMBER_GRANT = { accessMode: 'resources', resourceIds: ['frontDoor'], canControl: true };

/** Returns what `startHome` does, furnished and with two weeks of history, and its `member` account. */
export async function startDemoHome({ memberLogin, ...options }) {
    const modules = await importDemoModules();
    const home = await startHome({ planTier: 'plus', ...options });
    await Promise.all(DEMO_ZONES.map(({ name, ...fields }) => home.addZone(name, fields)));

    const member = await createAccount({ displayName: 'Dog walker', isDeveloper: false, ...memberLogin });
    options.cleanupStack.add(member.close);
    await home.addMember(member, MEMBER_GRANT);
    const { publicKey } = await registerPhone(member, home.networkId, MEMBER_PHONE_NAME);
    const memberClientKey = { id: publicKey, userId: member.userId, phoneName: MEMBER_PHONE_NAME };
    await waitUntil(() => home.client.getItem('memberStatuses', member.userId));

    await home.gateway.stop();
    await simulateHistory({ home, memberClientKey, timeZone: options.timeZone, modules });
    await home.startGateway();
    await home.gateway.waitUntilSynchronized();
    for (const module of modules) {
        await module.finishSetUp?.(home);
    }
    return Object.assign(home, { member });
}
