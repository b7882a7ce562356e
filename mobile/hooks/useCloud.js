import { createRandomId } from '@ingle/protocol/randomId';
import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useNetworkSession } from './useNetworkSession';

/**
 * `writeDocuments([{ collection, id, data }])` replaces documents, or deletes those whose `data` is null, in one
 * transaction. `callFunction(name, data)` adds the `networkId`.
 */
export function useCloud() {
    const { getRandomBytes } = useServices();
    const { writeDocuments, callFunction } = useNetworkSession();

    return useMemo(
        () => ({ createDocumentId: () => createRandomId(getRandomBytes), writeDocuments, callFunction }),
        [getRandomBytes, writeDocuments, callFunction],
    );
}
