import { IngleError } from '@ingle/domain/errors';
import { createSwitchAction } from '@ingle/domain/rules/testing/ruleBuilders';
import { mergeSceneParts, runSceneParts } from './sceneParts';

const [HOME_ACTION, SHOP_ACTION] = ['homeLamp', 'shopLamp'].map((id) => createSwitchAction(id, true));
const createPart = (action) => ({ id: 'lights', name: 'Lights', actions: [action], actionCount: 2 });

test('a site that is down fails only its own part of a scene', async () => {
    async function sendRequest(hubId, method, { actions }) {
        if (hubId === 'shop') {
            throw new IngleError('HUB_UNREACHABLE', 'hubId=shop is unreachable');
        }
        return actions.map((action) => ({ ...action, status: 'confirmed' }));
    }
    const getHubId = (resourceId) => resourceId.replace('Lamp', '');

    const results = await runSceneParts({
        sceneId: 'lights',
        actions: [HOME_ACTION, SHOP_ACTION],
        getHubId,
        sendRequest,
    });

    expect(results).toEqual([
        { ...HOME_ACTION, status: 'confirmed' },
        { ...SHOP_ACTION, status: 'failed', errorCode: 'HUB_UNREACHABLE' },
    ]);
});

test('the parts from two sites make one scene', () => {
    const [scene] = mergeSceneParts([HOME_ACTION, SHOP_ACTION].map(createPart));

    expect(scene.actions).toEqual([HOME_ACTION, SHOP_ACTION]);
});

test('a scene with a part that one site withholds is not listed', () => {
    expect(mergeSceneParts([createPart(HOME_ACTION)])).toEqual([]);
});
