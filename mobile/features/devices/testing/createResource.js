import { getModelConstraints, SIMULATED_MODELS } from '@ingle/hub/simulated/catalogue';

export const NOW_MS = Date.parse('2027-01-08T18:42:00Z');

/** Returns a resource of a simulated model as the app receives it. `state` is merged into the model's. */
export function createResource(model, { state: changes = {}, ...fields } = {}) {
    const definition = SIMULATED_MODELS[model];
    const constraints = getModelConstraints(definition);
    const capabilities = Object.keys(constraints);
    const mapCapabilities = (getEntry) => Object.fromEntries(capabilities.map((name) => [name, getEntry(name)]));

    return {
        id: model,
        name: definition.name,
        category: definition.category,
        zoneId: null,
        online: true,
        capabilities,
        constraints,
        state: mapCapabilities((name) => ({ ...definition.state[name], ...changes[name] })),
        changedAt: mapCapabilities(() => NOW_MS),
        ...fields,
    };
}
