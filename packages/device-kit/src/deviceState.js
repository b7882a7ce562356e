import { getAttributeDefinition, validateValue } from '@ingle/domain/capabilities';
import { IngleError } from '@ingle/domain/errors';

/** Holds the current value of each of `attributes`, and passes every report to `onReports`. */
export function createDeviceState(attributes, onReports) {
    const entriesByPath = new Map();

    function requireAttribute(key, path) {
        const entry = entriesByPath.get(`${key}.${path}`);
        if (!entry) {
            throw new IngleError('UNSUPPORTED_ATTRIBUTE', `resource key=${key} declares no attribute ${path}`);
        }
        return entry;
    }

    function createReport({ key, capability, attribute, definition }, value) {
        validateValue(definition, attribute, value);
        return { key, capability, attribute, value };
    }

    /** Reports all of `valuesByPath` as one update, or none if one is invalid. */
    function reportValues(key, valuesByPath) {
        const changes = Object.entries(valuesByPath).map(([path, value]) => [requireAttribute(key, path), value]);
        const reports = changes.map(([entry, value]) => createReport(entry, value));
        changes.forEach(([entry, value]) => (entry.value = value));
        onReports(reports);
    }

    /** Omits events, so that a reconnection does not repeat a button press. */
    function listCurrentReports() {
        return [...entriesByPath.values()]
            .filter(({ value, definition }) => value !== undefined && !definition.isEvent)
            .map((entry) => createReport(entry, entry.value));
    }

    for (const entry of attributes) {
        const { key, capability, attribute, value } = entry;
        const definition = getAttributeDefinition(capability, attribute);
        if (value !== undefined) {
            validateValue(definition, attribute, value);
        }
        entriesByPath.set(`${key}.${capability}.${attribute}`, { definition, ...entry });
    }

    return {
        requireAttribute,
        reportValues,
        listCurrentReports,
        getValue: (key, path) => requireAttribute(key, path).value,
    };
}
