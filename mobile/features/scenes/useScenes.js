import { sceneSchema } from '@ingle/domain/scenes/sceneSchema';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { useValidDocuments } from '../rules/useValidDocuments';
import { mergeSceneParts } from './sceneParts';

/** Returns the scenes by name: all of them with full access, and otherwise those that the hubs let the member run. */
export function useScenes() {
    const { hasFullAccess } = useNetwork();
    const { documents, invalidDocuments } = useValidDocuments('scenes', sceneSchema);
    const grantedScenes = useHubSelector('scenes', mergeSceneParts);

    return { scenes: hasFullAccess ? documents : grantedScenes, invalidScenes: invalidDocuments };
}
