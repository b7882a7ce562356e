import { DAY_MS, MINUTE_MS } from '@ingle/domain/durations';
import { getLocalTime } from '@ingle/domain/localTime';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import { EVERY_DAY, MONDAY_TO_FRIDAY } from '@ingle/domain/rules/schedule';
import { sceneSchema } from '@ingle/domain/scenes/sceneSchema';

const DEMO_LATITUDE = 51.5;
const OFFSET_MINUTES_PER_DEGREE = 4;

/** `path` is `capability` or `capability.attribute`. */
function createAction(resourceId, path, value) {
    const [capability, attribute] = path.split('.');
    return { resourceId, capability, attribute, value };
}

const createCondition = (resourceId, capability, op, value, deadband) => ({
    resourceId,
    capability,
    op,
    value,
    deadband,
});
const turnOn = (resourceId) => createAction(resourceId, 'onOff', true);
const turnOff = (resourceId) => createAction(resourceId, 'onOff', false);
const LOCK_FRONT_DOOR = createAction('frontDoor', 'lock', true);

const SCENES_BY_ID = {
    goodMorning: {
        name: 'Good morning',
        icon: 'sun',
        actions: [
            createAction('kitchenLight', 'level', 80),
            createAction('bedsideLamp', 'colour.temperatureK', 4000),
            turnOn('coffeeMaker'),
            createAction('thermostat', 'thermostat.preset', 'home'),
        ],
    },
    movieTime: {
        name: 'Movie time',
        icon: 'movie',
        actions: [createAction('ceilingLight', 'level', 15), turnOff('readingLamp'), turnOn('tvSocket')],
    },
    leaving: {
        name: 'Leaving',
        icon: 'leave',
        actions: [
            ...['ceilingLight', 'kitchenLight', 'counterLight', 'tvSocket'].map(turnOff),
            createAction('thermostat', 'thermostat.preset', 'away'),
            LOCK_FRONT_DOOR,
        ],
    },
    // The floor fan is offline, so this scene shows a failure.
    goodNight: {
        name: 'Good night',
        icon: 'moon',
        actions: [LOCK_FRONT_DOOR, turnOff('ceilingLight'), turnOff('floorFan')],
    },
};

const RULES_BY_ID = {
    fanOff: {
        name: 'Fan off when empty',
        conditions: [createCondition('officeMotion', 'occupancy', 'absentFor', 10)],
        actions: [turnOff('deskFan')],
    },
    warmBathroom: {
        name: 'Warm bathroom',
        schedule: { time: '06:30', days: MONDAY_TO_FRIDAY },
        actions: [turnOn('bathroomHeater')],
    },
    heaterTimer: {
        name: 'Heater timer',
        conditions: [createCondition('bathroomHeater', 'onOff', 'eq', true)],
        delayMin: 45,
        actions: [turnOff('bathroomHeater')],
    },
    frostAlarm: {
        name: 'Frost alarm',
        conditions: [createCondition('cellarSensor', 'temperature', 'lt', 4, 1)],
        actions: [createAction('siren', 'siren', true)],
        shouldNotifyOwner: true,
    },
    lockUp: {
        name: 'Lock up',
        enabled: false,
        conditions: [
            createCondition('frontDoor', 'lock', 'eq', false),
            createCondition('doorSensor', 'zone', 'eq', false),
        ],
        hysteresisMin: 5,
        actions: [LOCK_FRONT_DOOR],
    },
    hallAtDusk: {
        name: 'Hall light at dusk',
        schedule: { sunEvent: 'sunset', offsetMinutes: -15, days: EVERY_DAY },
        conditions: [createCondition('keypad', 'keypad', 'eq', 'disarmed')],
        actions: [createAction('hallLight', 'level', 30)],
    },
    welcomeHome: {
        name: 'Welcome home',
        conditions: [
            createCondition('hallMotion', 'occupancy', 'eq', true),
            createCondition('doorSensor', 'zone', 'eq', true),
        ],
        conditionJoin: 'any',
        activeWindow: { startTime: '17:00', endTime: '23:00', days: MONDAY_TO_FRIDAY },
        actions: [createAction('hallLight', 'level', 100)],
    },
    bedtimeButton: {
        name: 'Lights out from bed',
        conditions: [createCondition('bedsideRemote', 'button', 'eq', '1:press')],
        actions: ['hallLight', 'ceilingLight', 'bedsideLamp'].map(turnOff),
    },
};

/** Gives the fan rule's log a restarted count and a failed action, and leaves it counting down. */
function scheduleOfficeVisits(demo) {
    const scheduleAtAge = (minutes, runAction) => demo.scheduleAt(demo.endMs - minutes * MINUTE_MS, runAction);
    const dayMinutes = DAY_MS / MINUTE_MS;
    for (const departureMinutes of [dayMinutes + 30, 150, 141, 6]) {
        scheduleAtAge(departureMinutes + 2, () => demo.setValue('officeMotion', 'occupancy', true));
        scheduleAtAge(departureMinutes + 1, () => demo.setValue('deskFan', 'onOff', true));
        scheduleAtAge(departureMinutes, () => demo.setValue('officeMotion', 'occupancy', false));
    }
    scheduleAtAge(dayMinutes + 21, () => demo.setOnline('deskFan', false));
    scheduleAtAge(dayMinutes + 19, () => demo.setOnline('deskFan', true));
}

/** Returns coordinates that fit `timeZone`, so that the sun sets in the evening wherever the demo runs. */
function getDemoCoordinates({ timeZone, endMs }) {
    const { minuteOfDay } = getLocalTime(new Date(endMs).setUTCHours(12, 0), timeZone);
    return { latitude: DEMO_LATITUDE, longitude: (minuteOfDay - 12 * 60) / OFFSET_MINUTES_PER_DEGREE };
}

export async function setUp(demo) {
    await demo.sendRequest('updateHubSettings', { coordinates: getDemoCoordinates(demo) });
    for (const [id, scene] of Object.entries(SCENES_BY_ID)) {
        await demo.writeDocument('scenes', { id, ...sceneSchema.parse(scene) });
    }
    for (const [id, rule] of Object.entries(RULES_BY_ID)) {
        await demo.writeDocument('rules', { id, ...ruleSchema.parse({ enabled: true, conditions: [], ...rule }) });
    }
    scheduleOfficeVisits(demo);
}
