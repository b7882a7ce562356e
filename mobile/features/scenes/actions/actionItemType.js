import { hasSameTarget } from '@ingle/domain/rules/targets';
import { MAX_ACTION_COUNT } from '@ingle/domain/scenes/sceneSchema';
import { describeAction } from '../../devices/describeValue';
import { ActionControl } from './ActionControl';
import { createAction, listActionReferences } from './attributeChoices';

/** Describes actions to `DeviceItemSection`. */
export const ACTION_ITEM_TYPE = {
    addLabel: 'Add action',
    addHint: 'Switch, dim, lock or heat',
    pickerTitle: 'What should change?',
    attributeLabel: 'What to change',
    maxCount: MAX_ACTION_COUNT,
    sendsCommands: true,
    listReferences: listActionReferences,
    createItem: createAction,
    describeItem: describeAction,
    // Actions run in parallel, so a second value for one attribute would only race the first.
    isReplacedBy: hasSameTarget,
    Control: ActionControl,
};
