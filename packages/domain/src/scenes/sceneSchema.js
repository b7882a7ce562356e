import * as z from 'zod';
import { actionSchema } from '../actions.js';
import { getAttributeDefinition, isValidValue, resolveAttribute } from '../capabilities.js';
import { idSchema, nameSchema } from '../fields.js';

export const MAX_ACTION_COUNT = 50;

function isSupportedAction({ capability, attribute, value }) {
    const definition = getAttributeDefinition(capability, attribute);
    return definition?.isWritable === true && isValidValue(definition, value);
}

/** The actions of a scene or rule. Parsing fills in each default `attribute`. */
export const actionListSchema = z
    .array(
        actionSchema
            .overwrite(({ resourceId, capability, attribute, value }) => ({
                resourceId,
                capability,
                attribute: resolveAttribute({ capability, attribute }),
                value,
            }))
            .refine(isSupportedAction, 'A device can’t do one of these actions.'),
    )
    .max(MAX_ACTION_COUNT, `Use ${MAX_ACTION_COUNT} actions or fewer.`);

const resourceZoneSchema = z.object({ id: idSchema, zoneId: idSchema.nullable() });

/**
 * The stored fields of a scene. One that spans sites has `resourceZones`, from which a hub checks a member's access to
 * the resources of the other sites.
 */
export const sceneSchema = z.object({
    name: nameSchema,
    icon: z.string().max(30).nullable().default(null),
    actions: actionListSchema,
    resourceZones: z.array(resourceZoneSchema).max(MAX_ACTION_COUNT).optional(),
});

/** A stored scene may be empty after a device was deleted, but the editor does not save an empty one. */
export const sceneFormSchema = sceneSchema.extend({ actions: actionListSchema.min(1, 'Add at least one action.') });
