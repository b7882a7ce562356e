import { createRule, IS_COLD } from '@ingle/domain/rules/testing/ruleBuilders';
import { createRuleDraft, createRuleFormSchema } from './ruleDraft';

function parseWithSites(hubIdsByResourceId) {
    const schema = createRuleFormSchema({ getResource: (id) => ({ hubId: hubIdsByResourceId[id] }) });
    return schema.safeParse(createRuleDraft(createRule({ conditions: [IS_COLD] })));
}

test('a rule is assigned to the hub of its devices', () => {
    expect(parseWithSites({ room: 'shop', heater: 'shop' }).data.hubId).toBe('shop');
});

test('a rule with devices at two sites is refused', () => {
    expect(parseWithSites({ room: 'home', heater: 'shop' }).error.issues[0].message).toMatch(/one site/);
});
