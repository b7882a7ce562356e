import { useHubItem } from './useHubItem';

export function useResource(resourceId) {
    return useHubItem('resources', resourceId);
}
