import { formatPercent, formatTemperature } from '../../utils/formatNumber';
import { formatCount, formatList } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';

const ALARM_TITLES = {
    smoke: 'Smoke detected',
    carbonMonoxide: 'Carbon monoxide detected',
    gas: 'Gas detected',
    water: 'Water leak detected',
    heat: 'High heat detected',
    intrusion: 'Possible break-in',
    general: 'Alarm raised',
};

const sensorAlarmWordings = Object.entries(ALARM_TITLES).map(([reason, title]) => [
    reason,
    ({ name }) => ({ title, summary: `Reported by ${name}.` }),
]);

// By type and reason. Each function gets the alert's details, the device's `name` and the formatted `temperature`.
const WORDINGS = {
    alarm: {
        ...Object.fromEntries(sensorAlarmWordings),
        siren: ({ name }) => ({ title: 'Siren sounded', summary: `${name} went off.` }),
        tampered: ({ name }) => ({ title: 'Possible tampering', summary: `${name} was opened or moved.` }),
    },
    lowBattery: {
        lowBattery: ({ name, percent }) => ({
            title: 'Low battery',
            summary: percent === undefined ? `${name} ran low.` : `${name} dropped to ${formatPercent(percent)}.`,
            advice: 'Replace its battery soon.',
        }),
    },
    offline: {
        offline: ({ name }) => ({
            title: 'Device offline',
            summary: `${name} stopped answering.`,
            advice: 'Check that it has power.',
        }),
    },
    thermostat: {
        sensorLost: ({ name }) => ({
            title: 'No temperature reading',
            summary: `${name} lost its temperature sensor.`,
            advice: 'Check the sensor’s battery.',
        }),
        outputNotResponding: ({ name, outputName }) => ({
            title: 'Heating or cooling not responding',
            summary: outputName ? `${outputName} didn’t respond to ${name}.` : `${name} couldn’t apply a change.`,
            advice: 'Check that it isn’t stuck on.',
        }),
        frost: ({ name, temperature }) => ({
            title: 'Frost protection started',
            summary: `${name} fell to ${temperature} and began heating.`,
        }),
        tooCold: ({ name, temperature }) => ({ title: 'Too cold', summary: `${name} fell to ${temperature}.` }),
        tooHot: ({ name, temperature }) => ({ title: 'Too hot', summary: `${name} rose to ${temperature}.` }),
        notWarming: ({ name, temperature, hourCount }) => ({
            title: 'Not getting warmer',
            summary: `${name} heated for ${formatCount(hourCount, 'hour')} but fell to ${temperature}.`,
            advice: 'Check the heating and the windows.',
        }),
        notCooling: ({ name, temperature, hourCount }) => ({
            title: 'Not getting cooler',
            summary: `${name} cooled for ${formatCount(hourCount, 'hour')} but rose to ${temperature}.`,
            advice: 'Check the cooling and the windows.',
        }),
    },
    rule: {
        fired: ({ ruleName }) => ({ title: ruleName, summary: 'This rule ran.' }),
        invalid: ({ ruleName }) => ({
            title: 'A rule can’t run',
            summary: `The gateway couldn’t read ${ruleName ?? 'one of your rules'}.`,
            advice: 'Edit or delete it.',
        }),
        chainStopped: ({ ruleNames }) => ({
            title: 'A loop of rules was stopped',
            summary: `${formatList(ruleNames)} kept running again and again.`,
        }),
    },
    newPhone: {
        newPhone: ({ displayName, phoneName }) => ({
            title: 'New phone connected',
            summary: `${displayName} connected from ${phoneName}.`,
        }),
    },
    gateway: {
        storageFailed: () => ({
            title: 'Storage problem',
            summary: 'Changes and history couldn’t be saved.',
            advice: 'Devices still work. Check for free space.',
        }),
    },
    gatewayUnreachable: {
        gatewayUnreachable: ({ siteName }) => ({
            title: 'Gateway unreachable',
            summary: `The gateway at ${siteName} didn’t answer for an hour.`,
            advice: 'Check its power and internet.',
        }),
    },
};

// A newer gateway may raise a reason that this version of the app does not know.
const getFallbackWording = ({ name }) => ({ title: 'Something needs a look', summary: `${name} reported a problem.` });

/** Returns `{ title, body }` in the user's words. `resource` is the one that the alert is about, if any. */
export function describeAlert({ type, reason, details, at, resolvedAt }, { resource, temperatureUnit }) {
    const getWording = WORDINGS[type]?.[reason] ?? getFallbackWording;
    const { title, summary, advice } = getWording({
        ...details,
        name: resource?.name ?? 'A device',
        temperature: 'temperatureC' in details ? formatTemperature(details.temperatureC, temperatureUnit) : undefined,
    });
    const ending = resolvedAt === null ? advice : `Resolved after ${formatDuration(resolvedAt - at)}.`;
    return { title, body: ending ? `${summary} ${ending}` : summary };
}
