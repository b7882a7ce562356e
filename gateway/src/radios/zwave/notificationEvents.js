import { CommandClasses } from '@zwave-js/core';
import { EntryControlEventTypes } from 'zwave-js';

const ACCESS_CONTROL_TYPE = 6;
// Manual, RF and keypad operations, and automatic locking. Many locks send only these, and no Door Lock report.
const LOCKED_BY_EVENT = { 1: true, 2: false, 3: true, 4: false, 5: true, 6: false, 9: true };

const ARM_MODES = {
    [EntryControlEventTypes.DisarmAll]: 'disarmed',
    [EntryControlEventTypes.ArmHome]: 'armedHome',
    [EntryControlEventTypes.ArmAway]: 'armedAway',
    [EntryControlEventTypes.ArmAll]: 'armedAway',
};

export const KEYPAD_BUTTON_EVENTS = {
    [EntryControlEventTypes.Bell]: 'bell:press',
    [EntryControlEventTypes.Fire]: 'fire:press',
    [EntryControlEventTypes.Police]: 'police:press',
    [EntryControlEventTypes.AlertPanic]: 'panic:press',
    [EntryControlEventTypes.AlertMedical]: 'medical:press',
};

/**
 * Returns a node's `notification` event as `{ capability, values }`, or null if it means nothing to us.
 * An Entry Control notification also has `eventData`, the plaintext PIN, which must go no further.
 */
export function decodeNotification(commandClass, { eventType, type, event }) {
    if (commandClass === CommandClasses.Battery) {
        return { capability: 'battery', values: { isLow: true } };
    }
    if (commandClass === CommandClasses['Entry Control']) {
        return eventType in ARM_MODES
            ? { capability: 'keypad', values: { armMode: ARM_MODES[eventType] } }
            : { capability: 'button', values: { event: KEYPAD_BUTTON_EVENTS[eventType] } };
    }
    if (commandClass === CommandClasses.Notification && type === ACCESS_CONTROL_TYPE && event in LOCKED_BY_EVENT) {
        return { capability: 'lock', values: { locked: LOCKED_BY_EVENT[event], jammed: false } };
    }
    return null;
}
