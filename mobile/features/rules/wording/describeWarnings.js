import {
    findScheduleConflicts,
    findTriggerLoop,
    isTriggeredOnSave,
    listTriggeredRules,
} from '@ingle/domain/rules/ruleWarnings';
import { formatList } from '../../../utils/formatText';
import { getResourceName } from '../../scenes/actions/getResourceName';

const quoteNames = (rules) => formatList(rules.map(({ name }) => `“${name}”`));

function describeImmediateRun({ delayMin }) {
    return {
        title: delayMin > 0 ? 'The delay starts when you save' : 'This runs as soon as you save',
        message: 'What it waits for is already true.',
        needsConfirmation: true,
    };
}

function describeConflict({ rule, action }, { getResource }) {
    return {
        title: `Clashes with ${quoteNames([rule])}`,
        message: `That rule sets ${getResourceName(getResource(action.resourceId))} differently at the same time.`,
        needsConfirmation: true,
    };
}

function describeTriggering(rule, otherRules) {
    const loop = findTriggerLoop(rule, otherRules);
    if (loop) {
        return {
            title: 'These rules can trigger each other',
            message: `This rule can set off ${quoteNames(loop)}, which can set this one off again.`,
            needsConfirmation: true,
        };
    }
    const triggeredRules = listTriggeredRules(rule, otherRules);
    return (
        triggeredRules.length > 0 && {
            title: `Can also set off ${quoteNames(triggeredRules)}`,
            needsConfirmation: false,
        }
    );
}

/** Returns `[{ title, message?, needsConfirmation }]`: what to know before `rule` replaces `savedRule`. */
export function describeWarnings(rule, { savedRule, otherRules }, home) {
    if (!rule.enabled) {
        return [];
    }
    return [
        isTriggeredOnSave(rule, savedRule, home) && describeImmediateRun(rule),
        ...findScheduleConflicts(rule, otherRules, home.nowMs, home).map((conflict) =>
            describeConflict(conflict, home),
        ),
        describeTriggering(rule, otherRules),
    ].filter(Boolean);
}
