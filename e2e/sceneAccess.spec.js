import { addSite } from './steps/siteSteps.js';
import { expect, test } from './support/test.js';

test('a zones member has a scene that spans sites only while they control every device in it', async ({
    createHome,
    createAccount,
    app,
    localNetwork,
    cleanupStack,
}) => {
    const home = await createHome({ planTier: 'plus' });
    const zoneId = await home.addZone('Outside');
    const lamp = await home.addDevice('switch', { name: 'Lamp', zoneId });
    const gateway = await addSite({ home, localNetwork, cleanupStack }, { siteName: 'Shop', switchName: 'Sign' });
    const shopClient = await home.connectAccount(home.owner, { gateway });
    const [sign] = shopClient.getItems('resources');
    await shopClient.sendRequest('updateResource', { resourceId: sign.id, zoneId });
    const actions = [lamp, sign].map(({ id }) => ({ resourceId: id, capability: 'onOff', value: true }));
    await home.writeDocument('scenes', { id: 'evening', name: 'Evening', actions });
    const member = await createAccount();
    await home.addMember(member, { accessMode: 'zones', zoneIds: [zoneId], canControl: true });
    const memberClient = await home.connectAccount(member);
    await app.signIn(home.owner, home.getPath('scenes'));
    await expect.poll(() => memberClient.getItems('scenes')).toMatchObject([{ name: 'Evening' }]);

    await shopClient.sendRequest('updateResource', { resourceId: sign.id, zoneId: null });

    await expect.poll(() => memberClient.getItems('scenes')).toEqual([]);
    const request = memberClient.sendRequest('runScene', { sceneId: 'evening', actions: [actions[0]] });
    await expect(request).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
});
