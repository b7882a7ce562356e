import * as z from 'zod';
import { CAPABILITY_NAMES, getAttributeDefinition, resolveAttribute, validateValue } from './capabilities.js';
import { IngleError } from './errors.js';
import { idSchema } from './fields.js';
import { getResourceAttribute } from './resources.js';

export const attributeReferenceSchema = z.object({
    resourceId: idSchema,
    capability: z.enum(CAPABILITY_NAMES),
    attribute: z.string().max(32).optional(),
});

export const scalarValueSchema = z.union([z.boolean(), z.number(), z.string().max(100)]);

/** The shape of an action or command. `validateAction` checks that the value fits. */
export const actionSchema = attributeReferenceSchema.extend({ value: scalarValueSchema });

/** Throws unless the action sets a writable attribute to a valid value: of `resource` if given, else of the table. */
export function validateAction(action, resource) {
    const { capability, value } = action;
    const attribute = resolveAttribute(action);
    const definition = resource
        ? getResourceAttribute(resource, capability, attribute)
        : getAttributeDefinition(capability, attribute);
    if (!definition) {
        throw new IngleError(
            'UNSUPPORTED_ATTRIBUTE',
            `resourceId=${action.resourceId} has no ${capability}.${attribute}`,
        );
    }
    if (!definition.isWritable) {
        throw new IngleError('READ_ONLY_ATTRIBUTE', `${capability}.${attribute} is not writable`);
    }
    validateValue(definition, attribute, value);
}

export function isUnlockAction({ capability, value }) {
    return capability === 'lock' && value === false;
}
