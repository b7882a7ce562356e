import * as z from 'zod';
import { CAPABILITIES, CAPABILITY_NAMES, getAttributeDefinition, resolveAttribute } from './capabilities.js';
import { nameSchema } from './fields.js';

/** What a resource is to its user. It selects the icon and the wording, never behaviour. */
export const RESOURCE_CATEGORIES = [
    'light',
    'lamp',
    'socket',
    'switch',
    'heater',
    'fan',
    'lock',
    'thermostat',
    'valve',
    'meter',
    'siren',
    'keypad',
    'door',
    'window',
    'contact',
    'intrusion',
    'vibration',
    'motion',
    'alarm',
    'button',
    'sensor',
];

const attributeConstraintsSchema = z.strictObject({
    min: z.number().optional(),
    max: z.number().optional(),
    step: z.number().positive().optional(),
    values: z.array(z.string().max(81)).max(256).optional(),
    // Overrides the capability table for a device that only reports this attribute.
    isWritable: z.literal(false).optional(),
    // onOff: the device turns itself off after the command's `options.timeoutSeconds`.
    supportsTimeout: z.boolean().optional(),
    // thermostat: one setpoint on the device serves both heating and cooling.
    isShared: z.boolean().optional(),
});

/** An empty object is shorthand for the capability's default attribute. */
function createCapabilityConstraintsSchema(capability) {
    return z
        .partialRecord(z.enum(Object.keys(CAPABILITIES[capability])), attributeConstraintsSchema)
        .overwrite((attributes) =>
            Object.keys(attributes).length > 0 ? attributes : { [resolveAttribute({ capability })]: {} },
        )
        .optional();
}

const constraintsSchema = z
    .strictObject(Object.fromEntries(CAPABILITY_NAMES.map((name) => [name, createCapabilityConstraintsSchema(name)])))
    .refine((constraints) => Object.keys(constraints).length > 0, 'constraints must list a capability');

/** What a driver declares about one resource. `constraints[capability]` lists the attributes that it has. */
const resourceDescriptorSchema = z.object({
    key: z.string().min(1).max(64).default('main'),
    name: nameSchema.nullable().default(null),
    category: z.enum(RESOURCE_CATEGORIES),
    constraints: constraintsSchema,
});

export const MAX_RESOURCES_PER_DEVICE = 64;

export const resourceDescriptorsSchema = z
    .array(resourceDescriptorSchema)
    .min(1)
    .max(MAX_RESOURCES_PER_DEVICE)
    .refine((resources) => new Set(resources.map(({ key }) => key)).size === resources.length, 'key must be unique');

export function hasCapability(resource, capability) {
    return resource.capabilities.includes(capability);
}

export function hasAttribute(resource, capability, attribute) {
    return hasCapability(resource, capability) && Object.hasOwn(resource.constraints[capability], attribute);
}

/** Returns the last known value, or undefined. `attribute` defaults to the capability's first. */
export function getValue(resource, capability, attribute) {
    return resource.state[capability]?.[resolveAttribute({ capability, attribute })];
}

/** Returns the table entry narrowed by the resource's constraints, or undefined if it lacks the attribute. */
export function getResourceAttribute(resource, capability, attribute = resolveAttribute({ capability })) {
    if (!hasAttribute(resource, capability, attribute)) {
        return undefined;
    }
    return { ...getAttributeDefinition(capability, attribute), ...resource.constraints[capability][attribute] };
}
