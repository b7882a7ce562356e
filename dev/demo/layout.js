export const DEMO_ZONES = [
    { id: 'livingRoom', name: 'Living room', icon: 'sofa' },
    { id: 'bedroom', name: 'Bedroom', icon: 'bed' },
    { id: 'kitchen', name: 'Kitchen', icon: 'kitchen' },
    { id: 'hallway', name: 'Hallway', icon: 'door' },
    { id: 'office', name: 'Office', icon: 'office' },
    { id: 'bathroom', name: 'Bathroom', icon: 'bath' },
    { id: 'cellar', name: 'Cellar', icon: 'laundry' },
    { id: 'garden', name: 'Garden', icon: 'garden' },
];

const SWITCHED_ON = { onOff: { on: true } };
const createBatteryState = (percent) => ({ battery: { percent } });

const DEVICES_BY_ZONE_ID = {
    livingRoom: [
        { id: 'ceilingLight', model: 'colourLight', name: 'Ceiling light', category: 'light' },
        { id: 'tvSocket', model: 'socket', name: 'TV socket', state: SWITCHED_ON },
        { id: 'readingLamp', model: 'dimmer', name: 'Reading lamp', category: 'lamp' },
        { id: 'livingRoomMotion', model: 'motionSensor', name: 'Motion', state: createBatteryState(64) },
        { id: 'floorFan', model: 'fan', name: 'Floor fan' },
        { id: 'bayWindow', model: 'windowContact', name: 'Bay window', state: createBatteryState(81) },
    ],
    bedroom: [
        { id: 'bedsideLamp', model: 'colourLight', name: 'Bedside lamp' },
        { id: 'bedsideRemote', model: 'remote', name: 'Bedside remote', state: createBatteryState(92) },
    ],
    kitchen: [
        { id: 'kitchenLight', model: 'dimmer', name: 'Spotlights' },
        { id: 'counterLight', model: 'switch', name: 'Counter light', category: 'light' },
        { id: 'coffeeMaker', model: 'socket', name: 'Coffee maker' },
        { id: 'fridge', model: 'socket', name: 'Fridge', state: SWITCHED_ON },
        { id: 'kitchenSensor', model: 'roomSensor', name: 'Kitchen sensor', state: createBatteryState(73) },
        { id: 'leakSensor', model: 'leakSensor', name: 'Sink leak sensor', state: createBatteryState(88) },
    ],
    hallway: [
        { id: 'frontDoor', model: 'lock', name: 'Front door', state: createBatteryState(21) },
        { id: 'hallLight', model: 'dimmer', name: 'Hall light' },
        { id: 'hallMotion', model: 'motionSensor', name: 'Hall motion', state: createBatteryState(77) },
        { id: 'doorSensor', model: 'doorContact', name: 'Door sensor', state: createBatteryState(69) },
        { id: 'keypad', model: 'keypad', name: 'Alarm keypad', state: createBatteryState(85) },
        { id: 'siren', model: 'siren', name: 'Siren' },
        { id: 'smokeAlarm', model: 'smokeAlarm', name: 'Smoke alarm', state: createBatteryState(96) },
    ],
    office: [
        { id: 'deskFan', model: 'fan', name: 'Desk fan' },
        { id: 'deskSocket', model: 'socket', name: 'Desk socket', state: SWITCHED_ON },
        { id: 'officeMotion', model: 'motionSensor', name: 'Office motion', state: createBatteryState(58) },
    ],
    bathroom: [{ id: 'bathroomHeater', model: 'switch', name: 'Heater', category: 'heater' }],
    cellar: [{ id: 'cellarSensor', model: 'roomSensor', name: 'Cellar sensor', state: createBatteryState(49) }],
    garden: [
        { id: 'porchLight', model: 'switch', name: 'Porch light', category: 'light' },
        { id: 'daylight', model: 'lightSensor', name: 'Daylight', state: createBatteryState(90) },
    ],
};

export async function setUp(demo) {
    for (const [zoneId, devices] of Object.entries(DEVICES_BY_ZONE_ID)) {
        for (const device of devices) {
            await demo.addDevice({ ...device, zoneId });
        }
    }
}
