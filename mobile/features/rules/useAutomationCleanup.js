import { removeResourcesFromAutomations } from '@ingle/domain/rules/resourceRemoval';
import { sceneSchema } from '@ingle/domain/scenes/sceneSchema';
import { useCloud } from '../../hooks/useCloud';
import { useNetwork } from '../../hooks/useNetwork';
import { createDocumentWrite } from './documentWrites';
import { useRules } from './useRules';
import { useValidDocuments } from './useValidDocuments';

/**
 * Returns the `scenes` and `rules` that use `resourceIds`, as they will be without them, and `commitCleanup()`,
 * which stores those versions. Await it before removing the device.
 */
export function useAutomationCleanup(resourceIds) {
    const { networkId } = useNetwork();
    const { writeDocuments } = useCloud();
    const automations = { scenes: useValidDocuments('scenes', sceneSchema).documents, rules: useRules().rules };
    const { scenes, rules } = removeResourcesFromAutomations(automations, resourceIds);

    async function commitCleanup() {
        const writes = [
            ...scenes.map((scene) => createDocumentWrite('scenes', scene, networkId)),
            ...rules.map((rule) => createDocumentWrite('rules', rule, networkId)),
        ];
        if (writes.length > 0) {
            await writeDocuments(writes);
        }
    }

    return { scenes, rules, commitCleanup };
}
