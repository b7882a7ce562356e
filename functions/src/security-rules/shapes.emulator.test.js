import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { createRulesFixture, isAllowed } from '../testing/rulesFixture.js';

const action = { resourceId: 'fan', capability: 'onOff', value: false };
const condition = { resourceId: 'sensor', capability: 'occupancy', op: 'absentFor', value: 10 };
const schedule = { time: '06:30', days: [1, 2, 3, 4, 5], startDate: '2027-01-04' };
const activeWindow = { startTime: '22:00', endTime: '06:00', days: [0, 6] };
const rule = { name: 'Fan off', conditions: [condition], actions: [action], enabled: true };

const { clients, close } = await createRulesFixture();
after(close);

/** Declares one test for each set of fields that `writeFields` must accept or reject. */
function testShapes(documentName, writeFields, { accepts, rejects }) {
    for (const [description, fields] of Object.entries(accepts)) {
        test(`accepts a ${documentName} with ${description}`, async () => {
            assert.equal(await isAllowed(writeFields(fields)), true);
        });
    }
    for (const [description, fields] of Object.entries(rejects)) {
        test(`rejects a ${documentName} with ${description}`, async () => {
            assert.equal(await isAllowed(writeFields(fields)), false);
        });
    }
}

function writeNetworkDocument(collectionId, data) {
    return setDoc(doc(clients.owner, 'networks/home', collectionId, 'document1'), data);
}

testShapes('profile', (fields) => updateDoc(doc(clients.owner, 'users/owner'), fields), {
    accepts: {
        'every preference': {
            preferences: { temperatureUnit: 'F', notifications: { alarm: false }, requiresBiometricUnlock: true },
        },
    },
    rejects: {
        'a blank name': { displayName: '  ' },
        'an unknown preference': { 'preferences.isAdmin': true },
        'an unknown temperature unit': { 'preferences.temperatureUnit': 'K' },
        'a notification toggle that is not a boolean': { 'preferences.notifications.alarm': 'yes' },
    },
});

testShapes('network', (fields) => updateDoc(doc(clients.owner, 'networks/home'), fields), {
    accepts: { 'a name of 40 non-ASCII characters': { name: 'é'.repeat(40) } },
    rejects: { 'an empty name': { name: '' }, 'a name of 41 characters': { name: 'x'.repeat(41) } },
});

testShapes('zone', (fields) => writeNetworkDocument('zones', { name: 'Hallway', order: 0, ...fields }), {
    accepts: { 'an icon and its networkId': { icon: 'door', networkId: 'home' } },
    rejects: {
        'a name of 31 characters': { name: 'x'.repeat(31) },
        'a fractional order': { order: 0.5 },
        'an unknown field': { temperature: 21 },
        "another network's id": { networkId: 'shop' },
    },
});

testShapes('scene', (fields) => writeNetworkDocument('scenes', { name: 'Leaving', actions: [action], ...fields }), {
    accepts: { '50 actions': { actions: Array(50).fill(action) } },
    rejects: { '51 actions': { actions: Array(51).fill(action) }, 'an empty name': { name: '' } },
});

testShapes('rule', (fields) => writeNetworkDocument('rules', { ...rule, ...fields }), {
    accepts: {
        'a delay of 1440 minutes and a window': { delayMin: 1440, hysteresisMin: 0, schedule: null, activeWindow },
        'the defaults of ruleSchema': ruleSchema.parse({ ...rule, schedule: { sunEvent: 'sunrise', days: [1] } }),
        'only a schedule': { conditions: [], schedule },
        'a sun event instead of a time': { schedule: { sunEvent: 'sunset', offsetMinutes: -30, days: [0] } },
        'only a notification': { actions: [], shouldNotifyOwner: true },
        'no action while disabled': { actions: [], enabled: false },
    },
    rejects: {
        'both a delay and a hysteresis': { delayMin: 5, hysteresisMin: 5 },
        'a delay of 1441 minutes': { delayMin: 1441 },
        'a negative hysteresis': { hysteresisMin: -1 },
        'an unknown conditionJoin': { conditionJoin: 'none' },
        'a schedule without days': { schedule: { ...schedule, days: [] } },
        'a schedule on day 7': { schedule: { ...schedule, days: [7] } },
        'a schedule at 24:00': { schedule: { ...schedule, time: '24:00' } },
        'a window of zero length': { activeWindow: { ...activeWindow, endTime: '22:00' } },
        'both a window and a schedule': { activeWindow, schedule },
        '21 conditions': { conditions: Array(21).fill(condition) },
        '51 actions': { actions: Array(51).fill(action) },
        'no action while enabled': { actions: [] },
        'no trigger while enabled': { conditions: [] },
        'a hysteresis but no condition': { conditions: [], schedule, hysteresisMin: 5 },
        'lastFiredAt, which is home data': { lastFiredAt: 1 },
    },
});
