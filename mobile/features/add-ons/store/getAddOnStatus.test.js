import { getAddOnStatus } from './getAddOnStatus';

const addOn = { installation: { id: 'watch', grantedScopes: ['energy'] } };
const gateways = [
    { id: 'hub1', siteName: 'House' },
    { id: 'hub2', siteName: 'Shop' },
];
const createRecord = (hubId, anomalies) => ({ addOnId: 'watch', hubId, result: { kind: 'anomalies', anomalies } });

test('shows a warning from the second site, with its name', () => {
    const records = [createRecord('hub1', []), createRecord('hub2', [{}])];

    expect(getAddOnStatus(addOn, records, gateways)).toEqual({ text: 'Shop: 1 unusual reading', isWarning: true });
});

test('names no site where there is only one', () => {
    expect(getAddOnStatus(addOn, [createRecord('hub1', [])], [gateways[0]])).toEqual({ text: 'Nothing unusual' });
});
