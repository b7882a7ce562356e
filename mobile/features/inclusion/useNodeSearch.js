import { SECOND_MS } from '@ingle/domain/durations';
import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRadioRequest } from './useRadioRequest';

/**
 * One search for new nodes. `endsAtMs` is undefined before it starts and after `clear()`; `newNodes` joined since
 * it started. Leaving the screen stops it, so that the network does not stay open unattended.
 */
export function useNodeSearch(radio) {
    const sendRadioRequest = useRadioRequest(radio);
    const [search, setSearch] = useState(null);
    const newNodes = radio.nodes.filter(({ address }) => search && !search.knownAddresses.includes(address));

    const start = useAsyncAction(async () => {
        // A node whose interview failed keeps its address when it joins again.
        const knownAddresses = radio.nodes
            .filter(({ status }) => status !== 'interviewFailed')
            .map(({ address }) => address);
        await sendRadioRequest('startInclusion');
        setSearch({ knownAddresses, endsAtMs: Date.now() + INCLUSION_DURATION_SECONDS * SECOND_MS });
    });

    function stopInclusion() {
        if (radio.isIncluding || start.isRunning) {
            // If this is lost, the gateway still closes the network when the countdown ends.
            sendRadioRequest('stopInclusion').catch(() => {});
        }
    }

    const stopOnUnmount = useEffectEvent(() => stopInclusion());
    useEffect(() => () => stopOnUnmount(), []);

    function clearSearch() {
        stopInclusion();
        setSearch(null);
    }

    return {
        endsAtMs: search?.endsAtMs,
        newNodes,
        start,
        clear: clearSearch,
        stop: newNodes.length > 0 ? stopInclusion : clearSearch,
    };
}
