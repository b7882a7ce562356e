import { MINUTE_MS } from '@ingle/domain/durations';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];
const HOME_OFFICE_DAYS = [1, 3, 5];
const COMMUTE_DAYS = [2, 4];
const STANDBY_POWER_W = { tvSocket: 14, deskSocket: 9 };

/** `start` and `end` are what the household does at the two ends of an activity. */
const ACTIVITY_KINDS = {
    motion: {
        start: (demo, { id }) => demo.setValue(id, 'occupancy', true),
        end: (demo, { id }) => demo.setValue(id, 'occupancy', false),
    },
    opening: {
        start: (demo, { id }) => demo.setValue(id, 'zone', true),
        end: (demo, { id }) => demo.setValue(id, 'zone', false),
    },
    wallSwitch: {
        start: (demo, { id }) => demo.setValue(id, 'onOff', true),
        end: (demo, { id }) => demo.setValue(id, 'onOff', false),
    },
    appSwitch: {
        start: (demo, { id }) => demo.sendCommand(id, 'onOff', true),
        end: (demo, { id }) => demo.sendCommand(id, 'onOff', false),
    },
    appliance: {
        start: (demo, { id, powerW }) => demo.setValue(id, 'meter', powerW + demo.getRandomInteger(-8, 8)),
        end: (demo, { id }) => demo.setValue(id, 'meter', STANDBY_POWER_W[id]),
    },
    coffee: {
        async start(demo) {
            await demo.sendCommand('coffeeMaker', 'onOff', true);
            await demo.setValue('coffeeMaker', 'meter', demo.getRandomInteger(940, 980));
        },
        end: (demo) =>
            demo.setValue('coffeeMaker', 'onOff', false).then(() => demo.setValue('coffeeMaker', 'meter', 0)),
    },
    absence: {
        start: (demo) => passFrontDoor(demo, demo.setValue, 'armedAway'),
        end: (demo) => passFrontDoor(demo, demo.setValue, 'disarmed'),
    },
    dogWalk: {
        start: (demo) => passFrontDoor(demo, demo.member.sendCommand, 'disarmed'),
        end: (demo) => passFrontDoor(demo, demo.member.sendCommand, 'armedAway'),
    },
};

// The activities with a small `jitterMinutes` are the manual routines that a rule could replace.
const ACTIVITIES = [
    { kind: 'coffee', time: '06:50', minutes: 9, days: WEEKDAYS, jitterMinutes: 4 },
    { kind: 'coffee', time: '08:50', minutes: 12, days: WEEKEND, jitterMinutes: 40 },
    { kind: 'wallSwitch', id: 'kitchenLight', time: '06:55', minutes: 50 },
    { kind: 'motion', id: 'livingRoomMotion', time: '07:25', minutes: 20 },
    { kind: 'absence', time: '08:20', minutes: 560, days: COMMUTE_DAYS },
    { kind: 'absence', time: '11:00', minutes: 190, days: WEEKEND, jitterMinutes: 45 },
    { kind: 'dogWalk', time: '13:00', minutes: 50, days: COMMUTE_DAYS },
    { kind: 'opening', id: 'bayWindow', time: '09:30', minutes: 10, days: [...WEEKEND, 3] },
    { kind: 'appliance', id: 'deskSocket', powerW: 96, time: '08:50', minutes: 510, days: HOME_OFFICE_DAYS },
    { kind: 'motion', id: 'officeMotion', time: '08:50', minutes: 200, days: HOME_OFFICE_DAYS },
    { kind: 'motion', id: 'officeMotion', time: '13:20', minutes: 240, days: HOME_OFFICE_DAYS },
    { kind: 'wallSwitch', id: 'deskFan', time: '10:30', minutes: 150, days: HOME_OFFICE_DAYS },
    { kind: 'wallSwitch', id: 'deskFan', time: '14:30', minutes: 240, days: HOME_OFFICE_DAYS },
    { kind: 'appliance', id: 'tvSocket', powerW: 118, time: '15:30', minutes: 110, days: WEEKEND },
    { kind: 'appSwitch', id: 'porchLight', time: '18:00', minutes: 290, jitterMinutes: 6 },
    { kind: 'wallSwitch', id: 'kitchenLight', time: '18:15', minutes: 100 },
    { kind: 'wallSwitch', id: 'counterLight', time: '18:20', minutes: 70 },
    { kind: 'wallSwitch', id: 'ceilingLight', time: '18:40', minutes: 230 },
    { kind: 'motion', id: 'livingRoomMotion', time: '19:30', minutes: 170 },
    { kind: 'appliance', id: 'tvSocket', powerW: 118, time: '19:45', minutes: 150 },
    { kind: 'appSwitch', id: 'readingLamp', time: '21:15', minutes: 70, jitterMinutes: 5 },
    { kind: 'wallSwitch', id: 'bedsideLamp', time: '22:35', minutes: 30 },
];

/** Unlocks the front door with `changeLock`, walks through the hall, and locks the door a minute later. */
async function passFrontDoor(demo, changeLock, armMode) {
    await changeLock('frontDoor', 'lock', false);
    await demo.setValue('doorSensor', 'zone', true);
    await demo.setValue('hallMotion', 'occupancy', true);
    demo.scheduleAt(demo.clock.getWallTimeMs() + MINUTE_MS, async () => {
        await demo.setValue('doorSensor', 'zone', false);
        await changeLock('frontDoor', 'lock', true);
        await demo.setValue('hallMotion', 'occupancy', false);
        await demo.setValue('keypad', 'keypad', armMode);
    });
}

/** Schedules what the people of the home do each day. */
export async function setUp(demo) {
    for (const [id, powerW] of Object.entries(STANDBY_POWER_W)) {
        await demo.setValue(id, 'meter', powerW);
    }
    for (const activity of ACTIVITIES) {
        const { start, end } = ACTIVITY_KINDS[activity.kind];
        demo.scheduleDaily({ jitterMinutes: 20, ...activity }, (atMs) => {
            demo.scheduleAt(atMs + activity.minutes * MINUTE_MS, () => end(demo, activity));
            return start(demo, activity);
        });
    }
    demo.scheduleDaily({ time: '23:15', jitterMinutes: 20 }, () => demo.setValue('bedsideRemote', 'button', '1:press'));
}

/** Leaves the home in use, at whatever time of day it starts. */
export async function finishSetUp(home) {
    await home.sendCommand('ceilingLight', 'level', 40);
    await home.sendCommand('tvSocket', 'onOff', true);
    await home.setValue('kitchenLight', 'onOff', true);
    await home.setValue('counterLight', 'onOff', true);
}
