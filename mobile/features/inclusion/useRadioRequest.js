import { useHubRequest } from '../../hooks/useHubRequest';

/** Returns `(method, params) => Promise` for the requests to one radio of one gateway. */
export function useRadioRequest({ hubId, kind }) {
    const sendRequest = useHubRequest();
    return (method, params) => sendRequest(hubId, method, { kind, ...params });
}
