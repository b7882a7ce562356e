import { MINUTE_MS } from '@ingle/domain/durations';
import { MAX_NAME_LENGTH } from '@ingle/domain/fields';
import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { capitalizeFirst, formatCount } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';
import { describeAction } from '../../devices/describeValue';
import { getResourceName } from '../../scenes/actions/getResourceName';
import { describeCondition, getConditionClause } from './describeCondition';
import {
    describeActiveWindow,
    describeInterval,
    describeSchedule,
    describeScheduleTime,
    isEveryDay,
} from './describeSchedule';
import { emphasizeName, emphasizeValue, formatSentence, joinClauses, lowercaseFirst } from './sentenceParts';

const MAX_NAMED_ACTION_COUNT = 4;

/** Returns the words before and after a device's name: "Set to 40%" becomes "set " and " to 40%". */
function splitAction(action, { getResource, temperatureUnit }) {
    const text = lowercaseFirst(describeAction(action, { resource: getResource(action.resourceId), temperatureUnit }));
    if (action.attribute.endsWith('SetpointC')) {
        return ['set ', ` to ${text}`];
    }
    const [, verb, rest = ''] = text.match(/^(.*?)( (?:to|for) .*)?$/);
    return [action.value === 'program' ? `${verb} of ` : `${verb} `, rest];
}

/** Returns one clause for each distinct command: "turn off Lamp and Fan". */
function getActionClauses(actions, home) {
    const groupsByWording = new Map();
    for (const action of actions) {
        const [before, after] = splitAction(action, home);
        const group = groupsByWording.get(before + after) ?? { before, after, objects: [] };
        group.objects.push([emphasizeName(getResourceName(home.getResource(action.resourceId)))]);
        groupsByWording.set(before + after, group);
    }
    return [...groupsByWording.values()].map(({ before, after, objects }) => [
        before,
        ...joinClauses(objects, 'and'),
        after,
    ]);
}

/** Returns "lock it" or "turn it off". */
function getPronounClause(action, home) {
    return [
        splitAction(action, home)
            .join('it')
            .replace(/^turn (on|off) it/, 'turn it $1'),
    ];
}

function getEffectParts(rule, home) {
    const isAboutOneDevice = rule.conditions.length > 0 && listRuleResourceIds(rule).length === 1;
    const namedActions = rule.actions.slice(0, MAX_NAMED_ACTION_COUNT);
    const unnamedCount = rule.actions.length - MAX_NAMED_ACTION_COUNT;
    const clauses = [
        ...(isAboutOneDevice
            ? namedActions.map((action) => getPronounClause(action, home))
            : getActionClauses(namedActions, home)),
        unnamedCount > 0 && [`run ${formatCount(unnamedCount, 'more action')}`],
        rule.shouldNotifyOwner && ['send a ', emphasizeName('notification')],
    ].filter(Boolean);
    return clauses.length > 0 ? [...joinClauses(clauses, 'and'), '.'] : ['do something…'];
}

function getScheduleParts(schedule) {
    const text = describeSchedule(schedule);
    const interval = schedule.intervalWeeks > 1 ? `, ${lowercaseFirst(describeInterval(schedule.intervalWeeks))}` : '';
    return isEveryDay(schedule)
        ? [emphasizeValue(capitalizeFirst(text)), interval]
        : ['On ', emphasizeValue(text), interval];
}

function getTriggerParts({ conditions, conditionJoin, hysteresisMin, delayMin, schedule, activeWindow }, home) {
    const clauses = conditions.map((condition) => getConditionClause(condition, hysteresisMin, home));
    const conditionParts = joinClauses(clauses, conditionJoin === 'all' ? 'and' : 'or');
    const delay = delayMin > 0 && emphasizeValue(formatDuration(delayMin * MINUTE_MS));
    if (schedule) {
        return [
            ...getScheduleParts(schedule),
            ...(conditions.length > 0 ? [', if ', ...conditionParts] : []),
            ...(delay ? [', wait ', delay, ', then '] : [', ']),
        ];
    }
    return [
        ...(delay ? [delay, ' after '] : ['When ']),
        ...(conditions.length > 0 ? conditionParts : ['something happens']),
        activeWindow ? `, ${describeActiveWindow(activeWindow)}, ` : ', ',
    ];
}

/** Returns the parts of "When Office has no motion for 10 min, turn off Desk fan." The rule may be incomplete. */
export function getRuleSentence(rule, home) {
    return [...getTriggerParts(rule, home), ...getEffectParts(rule, home)];
}

export function describeRule(rule, home) {
    return formatSentence(getRuleSentence(rule, home));
}

/** Returns the name of a rule that its owner has not named: "Turn on Heater at 06:30". */
export function suggestRuleName({ actions: [action], conditions: [condition], schedule }, home) {
    const getName = ({ resourceId }) => getResourceName(home.getResource(resourceId));
    const actionText = action && splitAction(action, home).join(getName(action));
    const candidates = [
        action && schedule && `${actionText} ${describeScheduleTime(schedule)}`,
        actionText,
        action && getName(action),
        condition && `${getName(condition)}: ${lowercaseFirst(describeCondition(condition, 0, home))}`,
        condition && getName(condition),
        'New rule',
    ];
    return capitalizeFirst(candidates.find((name) => name && name.length <= MAX_NAME_LENGTH));
}

/** Returns "Turn on Heater". */
export function describeEffect(rule, home) {
    return capitalizeFirst(formatSentence(getEffectParts({ ...rule, conditions: [] }, home))).replace(/\.$/, '');
}
