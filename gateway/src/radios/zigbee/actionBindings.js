import { CAPABILITIES } from '@ingle/domain/capabilities';
import { createKeypadBindings } from '../bindings.js';
import { bindExpose } from './exposeBinding.js';

const GESTURES = new Map([
    ...['single', 'press', 'click'].map((word) => [word, 'press']),
    ...['hold', 'long'].map((word) => [word, 'hold']),
    ...['double', 'triple', 'quadruple', 'release'].map((word) => [word, word]),
]);

export const ARM_MODES = {
    disarm: 'disarmed',
    arm_day_zones: 'armedHome',
    arm_night_zones: 'armedNight',
    arm_all_zones: 'armedAway',
};

/** Converts an action such as `single`, `double_left`, `2_hold` or `brightness_up` to `button:gesture`. */
export function convertActionToEvent(action) {
    const words = String(action).split('_');
    const gestureIndex = words.findLastIndex((word) => GESTURES.has(word));
    const button = words.filter((word, index) => index !== gestureIndex && word !== 'button').join('_');
    return `${button || '1'}:${GESTURES.get(words[gestureIndex]) ?? 'press'}`;
}

function listEvents(actions) {
    return actions.map(convertActionToEvent).filter((event) => CAPABILITIES.button.event.pattern.test(event));
}

function bindKeypad(expose) {
    const isArmAction = (action) => Object.hasOwn(ARM_MODES, action);
    const encodeValue = (armMode) => ({ mode: Object.keys(ARM_MODES).find((action) => ARM_MODES[action] === armMode) });
    const [keypad, button] = createKeypadBindings(
        { endpoint: expose.endpoint, property: 'arm_mode', encodeValue },
        listEvents(expose.values.filter((action) => !isArmAction(action))),
    );
    const decodeValue = (action) => (isArmAction(action) ? {} : { event: convertActionToEvent(action) });
    return [keypad, bindExpose(expose, { ...button, decodeValue })];
}

/** Returns the bindings of an `action` expose: a keypad's if the device accepts an arm mode, else a remote's. */
export function bindAction(expose, isKeypad) {
    if (isKeypad) {
        return bindKeypad(expose);
    }
    return bindExpose(expose, {
        capability: 'button',
        category: 'button',
        attributes: { event: { values: listEvents(expose.values) } },
        decodeValue: (action) => (action === '' ? {} : { event: convertActionToEvent(action) }),
    });
}
