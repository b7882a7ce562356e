import { useMemo } from 'react';
import { useStore } from 'zustand';
import { INITIAL_LINK_STATUS } from '../services/links/linkStatus';
import { useCloudDocuments } from './useCloudDocuments';
import { useNetworkSession } from './useNetworkSession';

/** Returns the network's `hubs` documents, oldest first, each with the status of its `link`. */
export function useHubs() {
    const documents = useCloudDocuments('hubs');
    const links = useStore(useNetworkSession().store, (state) => state.links);

    return useMemo(() => {
        const hubs = documents.map((hub) => ({ ...hub, link: links[hub.id] ?? INITIAL_LINK_STATUS }));
        return {
            hubs,
            gateways: hubs.filter(({ kind }) => kind === 'gateway'),
            embeddedHub: hubs.find(({ kind }) => kind === 'embedded'),
        };
    }, [documents, links]);
}
