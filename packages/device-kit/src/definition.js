import { parseInput } from '@ingle/domain/errors';
import { deviceDescriptionSchema } from '@ingle/domain/kit/messages';
import * as z from 'zod';

// The description's schema checks the remaining fields.
const attributeSchema = z.looseObject({
    handleCommand: z.custom((value) => typeof value === 'function', 'must be a function').optional(),
});
const attributesSchema = z.record(
    z.string().regex(/^\w+\.\w+$/),
    attributeSchema,
    'must be keyed by "capability.attribute"',
);
const definitionSchema = z.looseObject({
    resources: z.record(z.string(), z.looseObject({ attributes: attributesSchema })),
});

function listAttributes(key, resource) {
    return Object.entries(resource.attributes).map(([path, { value, handleCommand, ...constraints }]) => {
        const [capability, attribute] = path.split('.');
        return { key, capability, attribute, value, handleCommand, constraints };
    });
}

function describeResource(key, resource) {
    const constraints = {};
    for (const { capability, attribute, handleCommand, ...declaration } of listAttributes(key, resource)) {
        const attributeConstraints = {
            ...declaration.constraints,
            ...(!handleCommand && { isWritable: false }),
            ...(handleCommand && capability === 'onOff' && { supportsTimeout: true }),
        };
        constraints[capability] = { ...constraints[capability], [attribute]: attributeConstraints };
    }
    return { key, name: resource.name, category: resource.category, constraints };
}

/**
 * Returns a maker's definition as the `description` that a hub receives, less its id, and a flat list of `attributes`.
 * Throws INVALID_DEFINITION with the path of the first invalid field.
 */
export function parseDefinition(definition) {
    const { manufacturer, model, resources } = parseInput(definitionSchema, definition, 'INVALID_DEFINITION');
    const entries = Object.entries(resources);
    const description = {
        manufacturer,
        model,
        resources: entries.map(([key, resource]) => describeResource(key, resource)),
    };
    return {
        description: parseInput(deviceDescriptionSchema.omit({ id: true }), description, 'INVALID_DEFINITION'),
        attributes: entries.flatMap(([key, resource]) => listAttributes(key, resource)),
    };
}
