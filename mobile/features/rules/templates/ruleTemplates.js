import { hasAttribute, hasCapability } from '@ingle/domain/resources';
import { EVERY_DAY, MONDAY_TO_FRIDAY } from '@ingle/domain/rules/schedule';
import { DoorOpen, Droplets, Lightbulb, Lock, Radar, Snowflake, Sunrise, Sunset } from '../../../components/icons';
import { colors } from '../../../constants/theme';
import { isLight, isWritable } from '../../devices/resourceState';

const isSwitchable = (resource) => isWritable(resource, 'onOff');
const isSwitchableLight = (resource) => isLight(resource) && isSwitchable(resource);
const isFan = (resource) => resource.category === 'fan' && isSwitchable(resource);
const isMotionSensor = (resource) => hasCapability(resource, 'occupancy');
const isDoorContact = (resource) => resource.category === 'door' && hasAttribute(resource, 'zone', 'triggered');

const createAction = ({ id }, capability, value) => ({ resourceId: id, capability, value });
const createCondition = ({ id }, capability, op, value, deadband) => ({
    resourceId: id,
    capability,
    op,
    value,
    deadband,
});
const createOnRule = (device, name, trigger) => ({ name, ...trigger, actions: [createAction(device, 'onOff', true)] });

/**
 * Requiring "is on" rearms the rule each time the device is switched on. The hysteresis applies to that condition
 * too, so a device that is switched on by hand gets the full time instead of turning off at once.
 */
function createOffRule(device, name, conditions, hysteresisMin) {
    return {
        name,
        conditions: [...conditions, createCondition(device, 'onOff', 'eq', true)],
        hysteresisMin,
        actions: [createAction(device, 'onOff', false)],
    };
}

function createEmptyRoomRule(device, sensor, minutes) {
    return createOffRule(
        device,
        `${device.name} off when empty`,
        [createCondition(sensor, 'occupancy', 'absentFor', minutes)],
        minutes,
    );
}

/**
 * A template applies to each resource that `isDevice`. `isSensor` picks a second resource in the same zone, which
 * is required unless `isSensorOptional`.
 */
export const RULE_TEMPLATES = [
    {
        title: 'Off when a room is empty',
        icon: Radar,
        color: colors.coolAccent,
        isDevice: (resource) => isFan(resource) || isSwitchableLight(resource),
        isSensor: isMotionSensor,
        createRules: ({ device, sensor }) => [createEmptyRoomRule(device, sensor, 10)],
    },
    {
        title: 'Warm on weekday mornings',
        icon: Sunrise,
        color: colors.heatAccent,
        isDevice: (resource) => resource.category === 'heater' && isSwitchable(resource),
        createRules: ({ device }) => [
            createOnRule(device, `${device.name} on in the morning`, {
                schedule: { time: '06:30', days: MONDAY_TO_FRIDAY },
            }),
            {
                name: `${device.name} off again`,
                schedule: { time: '08:00', days: MONDAY_TO_FRIDAY },
                actions: [createAction(device, 'onOff', false)],
            },
        ],
    },
    {
        title: 'Lock the door again',
        icon: Lock,
        color: colors.accentText,
        isDevice: (resource) => isWritable(resource, 'lock'),
        isSensor: (resource, lock) =>
            isDoorContact(resource) || (resource === lock && hasAttribute(lock, 'zone', 'triggered')),
        isSensorOptional: true,
        createRules: ({ device, sensor }) => [
            {
                name: `Lock ${device.name} again`,
                conditions: [
                    createCondition(device, 'lock', 'eq', false),
                    ...(sensor ? [createCondition(sensor, 'zone', 'eq', false)] : []),
                ],
                hysteresisMin: 5,
                actions: [createAction(device, 'lock', true)],
            },
        ],
    },
    {
        title: 'Light that follows motion',
        icon: Lightbulb,
        color: colors.lightingAccent,
        isDevice: isSwitchableLight,
        isSensor: isMotionSensor,
        createRules: ({ device, sensor }) => [
            createOnRule(device, `${device.name} on with motion`, {
                conditions: [createCondition(sensor, 'occupancy', 'eq', true)],
            }),
            createEmptyRoomRule(device, sensor, 5),
        ],
    },
    {
        title: 'Fan that clears the steam',
        icon: Droplets,
        color: colors.statusInfo,
        isDevice: isFan,
        isSensor: (resource) => hasCapability(resource, 'humidity'),
        createRules: ({ device, sensor }) => [
            createOnRule(device, `${device.name} on when humid`, {
                conditions: [createCondition(sensor, 'humidity', 'gt', 70, 5)],
            }),
            createOffRule(
                device,
                `${device.name} off when dry`,
                [createCondition(sensor, 'humidity', 'lt', 60, 3)],
                10,
            ),
        ],
    },
    {
        title: 'Light on at sunset',
        icon: Sunset,
        color: colors.statusWarning,
        isDevice: isSwitchableLight,
        createRules: ({ device }) => [
            createOnRule(device, `${device.name} at sunset`, { schedule: { sunEvent: 'sunset', days: EVERY_DAY } }),
        ],
    },
    {
        title: 'Tell me if a door stays open',
        icon: DoorOpen,
        color: colors.statusInfo,
        isDevice: isDoorContact,
        createRules: ({ device }) => [
            {
                name: `${device.name} left open`,
                conditions: [createCondition(device, 'zone', 'eq', true)],
                hysteresisMin: 10,
                shouldNotifyOwner: true,
            },
        ],
    },
    {
        title: 'Warn me before pipes freeze',
        icon: Snowflake,
        color: colors.coolAccent,
        isDevice: (resource) => hasCapability(resource, 'temperature'),
        createRules: ({ device }) => [
            {
                name: 'Frost warning',
                conditions: [createCondition(device, 'temperature', 'lt', 4, 1)],
                shouldNotifyOwner: true,
            },
        ],
    },
];
