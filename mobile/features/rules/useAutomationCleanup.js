import { removeResourcesFromAutomations } from '@ingle/domain/rules/resourceRemoval';
import { sceneSchema } from '@ingle/domain/scenes/sceneSchema';
import { useAutomationStore } from './useAutomationStore';
import { useRules } from './useRules';
import { useValidDocuments } from './useValidDocuments';

/**
 * Returns the `scenes` and `rules` that use `resourceIds`, as they will be without them, and `commitCleanup()`,
 * which stores those versions. Await it before removing the device.
 */
export function useAutomationCleanup(resourceIds) {
    const { saveAutomations } = useAutomationStore();
    const automations = { scenes: useValidDocuments('scenes', sceneSchema).documents, rules: useRules().rules };
    const { scenes, rules } = removeResourcesFromAutomations(automations, resourceIds);

    async function commitCleanup() {
        if (scenes.length > 0 || rules.length > 0) {
            await saveAutomations({ scenes, rules });
        }
    }

    return { scenes, rules, commitCleanup };
}
