import { resolveAttribute } from '../../capabilities.js';
import { getResourceAttribute, getValue } from '../../resources.js';
import { isCommandGranted } from '../scopes.js';
import { findSetting } from './settings.js';
import { findTargets, isOfKind } from './targets.js';

/** For each topic of a question, the attributes that answer it. A resource answers with the first that it has. */
const ATTRIBUTES_BY_TOPIC = {
    locked: ['lock'],
    lock: ['lock'],
    open: ['zone', 'lock'],
    humidity: ['humidity'],
    set: ['thermostat', 'level'],
    temperature: ['temperature'],
    power: ['meter'],
    brightness: ['level'],
    on: ['thermostat.operatingState', 'onOff', 'fan'],
    off: ['thermostat.operatingState', 'onOff', 'fan'],
};
const DEFAULT_ATTRIBUTES = ['lock', 'keypad', 'alarm', 'siren', 'onOff', 'temperature', 'zone', 'fan', 'meter'];

const createRefusal = (reason) => ({ type: 'refusal', reason });

/** Joins "twenty" and "one". Returns NaN for other sequences of numbers, and undefined for none. */
function readNumber(tokens) {
    const numbers = tokens.map(({ number }) => number).filter((number) => number !== undefined);
    const [tens, units] = numbers;
    if (numbers.length === 2 && tens >= 20 && tens % 10 === 0 && units > 0 && units < 10) {
        return tens + units;
    }
    return numbers.length > 1 ? NaN : numbers[0];
}

function readFirstAttribute(resource, attributePaths) {
    return attributePaths
        .map((path) => {
            const [capability, attribute = resolveAttribute({ capability })] = path.split('.');
            return { resourceId: resource.id, capability, attribute, value: getValue(resource, capability, attribute) };
        })
        .find(({ value }) => value !== undefined);
}

function answerQuestion({ hasTerm }, targets) {
    const topic = Object.keys(ATTRIBUTES_BY_TOPIC).find((term) => hasTerm(term));
    if (!topic && !targets.isSpecified) {
        return createRefusal('notUnderstood');
    }
    const readings = targets.resources
        .map((resource) => readFirstAttribute(resource, ATTRIBUTES_BY_TOPIC[topic] ?? DEFAULT_ATTRIBUTES))
        .filter(Boolean)
        // What is on, open or highest comes first.
        .sort((first, second) => (Number(second.value) || 0) - (Number(first.value) || 0));
    return readings.length > 0 ? { type: 'readings', items: readings } : createRefusal('noDevice');
}

/** In a whole zone only lights and thermostat setpoints change: "kitchen off" must not switch off the fridge. */
function isAreaCommand(resource, { capability, attribute }) {
    return isOfKind(resource, 'light') || (capability === 'thermostat' && attribute !== 'mode');
}

function planCommands(clause, targets, getSetting, scopes) {
    if (!scopes.includes('control')) {
        return createRefusal('noControl');
    }
    const commands = targets.resources.flatMap((resource) => {
        const command = { resourceId: resource.id, ...getSetting(resource) };
        const isPossible =
            getResourceAttribute(resource, command.capability, command.attribute)?.isWritable &&
            !Number.isNaN(command.value) &&
            isCommandGranted(resource, command.capability, scopes);
        return isPossible && (!targets.isArea || isAreaCommand(resource, command)) ? [command] : [];
    });
    if (commands.length === 0) {
        return createRefusal(targets.resources.length > 0 && !targets.isArea ? 'unsupported' : 'noDevice');
    }
    const isZoneLighting = targets.isArea && targets.isSpecified && commands[0].capability !== 'thermostat';
    const isUnambiguous = commands.length === 1 || targets.isPlural || isZoneLighting;
    // An unknown word may be the name of something else: "the garage lights" are not all the lights.
    return { type: isUnambiguous && !clause.hasTerm('unknown') ? 'commands' : 'choice', items: commands };
}

/**
 * Chat control itself. Takes the result of `createChatPayload` and returns `{ type: 'refusal', reason }`, or
 * `{ type, items }` with items of `{ resourceId, capability, attribute, value }`: `readings` to show, `commands` to
 * run, or a `choice` of commands from which the user picks.
 */
export function answerMessage({ message: { tokens, hasQuestionMark, temperatureUnit }, resources, scopes }) {
    const hasTerm = (...terms) => tokens.some(({ term }) => terms.includes(term));
    const clause = { hasTerm, number: readNumber(tokens), temperatureUnit };
    const targets = findTargets(tokens, resources);

    if (hasTerm('help') && !targets.isSpecified) {
        return createRefusal('help');
    }
    if (hasTerm('and')) {
        return createRefusal('severalRequests');
    }
    if (hasTerm('question') || (hasQuestionMark && !hasTerm('set', 'turn', 'lock', 'dimmer', 'brighter'))) {
        return answerQuestion(clause, targets);
    }
    if (hasTerm('lock', 'open')) {
        return createRefusal('security');
    }
    if (hasTerm('later') || (hasTerm('at') && !hasTerm('set', 'percent', 'degrees'))) {
        return createRefusal('later');
    }
    const getSetting = findSetting(clause, targets);
    if (hasTerm('not') || Number.isNaN(clause.number) || (!getSetting && hasTerm('set', 'turn', 'off', 'unknown'))) {
        return createRefusal('notUnderstood');
    }
    return getSetting ? planCommands(clause, targets, getSetting, scopes) : answerQuestion(clause, targets);
}
