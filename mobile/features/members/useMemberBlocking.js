import { useHubRequest } from '../../hooks/useHubRequest';

/** Returns `setMemberBlocked(userId, hubIds, isBlocked)`, which asks each gateway directly and needs no internet. */
export function useMemberBlocking() {
    const sendRequest = useHubRequest();
    return (userId, hubIds, isBlocked) =>
        Promise.all(hubIds.map((hubId) => sendRequest(hubId, 'setMemberBlocked', { userId, isBlocked })));
}
