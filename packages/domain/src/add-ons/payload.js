import * as z from 'zod';
import { CAPABILITIES, CAPABILITY_NAMES, getAttributeDefinition, isValidValue } from '../capabilities.js';
import { RESOURCE_CATEGORIES } from '../resources.js';
import { MAX_HISTORY_DAY_COUNT } from './documents.js';
import { HOURLY_SERIES, seriesNameSchema } from './hourlySeries.js';
import { getAlias } from './idMapping.js';
import { isCapabilityGranted } from './scopes.js';

// This module is the allowlist. Every string in a payload is an alias, a time, a colour or a word from a fixed list.

export const MAX_PAYLOAD_BYTES = 512 * 1024;

const PAYLOAD_VERSION = 1;
const MAX_HOUR_COUNT = MAX_HISTORY_DAY_COUNT * 24;
const CAUSE_TYPES = ['member', 'scene', 'rule', 'program', 'thermostat', 'addOn', 'device'];
// A device's maker chooses its event names, so any other event could hold a name.
const GENERIC_EVENT_PATTERN = /^\d{1,2}:(press|double|triple|hold|release)$/;

/** The hub's wall-clock time with no zone or offset, because a time zone is a location. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);

const createAttributeTableSchema = (valueSchema) => z.record(z.string(), z.record(z.string(), valueSchema));

const constraintsSchema = z
    .object({ min: z.number(), max: z.number(), step: z.number(), values: z.array(z.string()) })
    .extend({ isWritable: z.boolean() })
    .partial();

const changeSchema = z.object({
    at: localDateTimeSchema,
    capability: z.string(),
    attribute: z.string(),
    value: z.unknown(),
    cause: z.enum(CAUSE_TYPES).catch('device'),
});

const resourceSchema = z.object({
    id: z.string(),
    zoneId: z.string().nullable().default(null),
    category: z.enum(RESOURCE_CATEGORIES).catch('sensor'),
    online: z.boolean(),
    constraints: createAttributeTableSchema(constraintsSchema),
    state: createAttributeTableSchema(z.unknown()),
    hourly: z.partialRecord(seriesNameSchema, z.array(z.number().nullable()).max(MAX_HOUR_COUNT)).default({}),
    changes: z.array(changeSchema).default([]),
});

/** What a hub or phone offers to an add-on. Parsing drops every field that is not listed. */
export const homeDataSchema = z.object({
    hours: z.array(localDateTimeSchema).max(MAX_HOUR_COUNT).default([]),
    resources: z.array(resourceSchema),
    omittedResourceCount: z.int().min(0).default(0),
});

/** Returns `value` if the capability table allows it, else undefined. */
function filterValue(definition, value) {
    if (!definition || !isValidValue(definition, value)) {
        return undefined;
    }
    return definition.isEvent && !GENERIC_EVENT_PATTERN.test(value) ? '0:other' : value;
}

function filterConstraints(definition, { values, ...limits }) {
    const isEnum = values && definition.type === 'enum';
    return isEnum ? { ...limits, values: definition.values.filter((value) => values.includes(value)) } : limits;
}

/** Copies `table[capability][attribute]` through `filterEntry`, for the known attributes of `capabilities`. */
function filterAttributeTable(table, capabilities, filterEntry) {
    const listEntries = (capability) =>
        Object.entries(CAPABILITIES[capability])
            .filter(([attribute]) => table[capability]?.[attribute] !== undefined)
            .map(([attribute, definition]) => [attribute, filterEntry(definition, table[capability][attribute])])
            .filter(([, entry]) => entry !== undefined);
    return Object.fromEntries(capabilities.map((name) => [name, Object.fromEntries(listEntries(name))]));
}

function filterResource({ constraints, state, hourly, changes, ...identity }, scopes) {
    const capabilities = CAPABILITY_NAMES.filter((name) => constraints[name] && isCapabilityGranted(name, scopes));
    const isGranted = ({ capability }) => capabilities.includes(capability);
    const filterChange = (change) => ({
        ...change,
        value: filterValue(getAttributeDefinition(change.capability, change.attribute), change.value),
    });
    return {
        ...identity,
        capabilities,
        constraints: filterAttributeTable(constraints, capabilities, filterConstraints),
        state: filterAttributeTable(state, capabilities, filterValue),
        hourly: Object.fromEntries(Object.entries(hourly).filter(([name]) => isGranted(HOURLY_SERIES[name]))),
        changes: changes
            .filter(isGranted)
            .map(filterChange)
            .filter(({ value }) => value !== undefined),
    };
}

/** Returns the allowlisted fields of `homeData` within `scopes`, still under their real ids. */
export function filterHomeData(homeData, scopes) {
    const { hours, resources, omittedResourceCount } = homeDataSchema.parse(homeData);
    return {
        omittedResourceCount,
        resources: resources
            .map((resource) => filterResource(resource, scopes))
            .filter(({ capabilities }) => capabilities.length > 0),
        hours,
    };
}

/** Returns what an add-on receives. Resources are sorted by alias, so their order links no two installations. */
export function createPayload(homeData, { grantedScopes, idKey }) {
    const filteredData = filterHomeData(homeData, grantedScopes);
    const resources = filteredData.resources
        .map((resource) => ({
            ...resource,
            id: getAlias(idKey, resource.id),
            zoneId: resource.zoneId === null ? null : getAlias(idKey, resource.zoneId),
        }))
        .sort((first, second) => (first.id < second.id ? -1 : 1));
    return { version: PAYLOAD_VERSION, scopes: grantedScopes, ...filteredData, resources };
}
