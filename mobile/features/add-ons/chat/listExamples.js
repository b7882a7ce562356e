import { isCapabilityGranted } from '@ingle/domain/add-ons/scopes';
import { hasCapability } from '@ingle/domain/resources';
import { isLight } from '../../devices/resourceState';

const MAX_EXAMPLE_COUNT = 4;

const EXAMPLES = [
    {
        capability: 'thermostat',
        needsControl: true,
        getText: (name, unit) => `Set ${name} to ${unit === 'F' ? 70 : 21}`,
    },
    { capability: 'lock', getText: (name) => `Is ${name} locked?` },
    { capability: 'onOff', needsControl: true, isSuitable: isLight, getText: (name) => `Turn on ${name}` },
    { capability: 'onOff', isSuitable: isLight, getText: () => 'Which lights are on?' },
    { capability: 'temperature', getText: () => 'How warm is it?' },
    { capability: 'meter', getText: () => 'What is using power?' },
];

/** Returns messages that work in this home with `scopes`. */
export function listExamples(resources, scopes, temperatureUnit) {
    return EXAMPLES.flatMap(({ capability, needsControl, isSuitable = () => true, getText }) => {
        const isAllowed = isCapabilityGranted(capability, scopes) && (!needsControl || scopes.includes('control'));
        const resource = resources.find((candidate) => hasCapability(candidate, capability) && isSuitable(candidate));
        return isAllowed && resource ? [getText(resource.name, temperatureUnit)] : [];
    }).slice(0, MAX_EXAMPLE_COUNT);
}
