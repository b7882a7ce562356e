import { useCloud } from '../../hooks/useCloud';
import { useNetwork } from '../../hooks/useNetwork';

/** Writes scenes and rules to Firestore. */
export function useAutomationStore() {
    const { networkId } = useNetwork();
    const { createDocumentId, writeDocuments } = useCloud();

    function createWrite(collection, { id = createDocumentId(), ...fields }) {
        return { collection, id, data: { ...fields, networkId } };
    }

    return {
        /** Stores `{ scenes?, rules? }` in one transaction. A document without `id` is created. */
        saveAutomations: (documentsByCollection) =>
            writeDocuments(
                Object.entries(documentsByCollection).flatMap(([collection, documents]) =>
                    documents.map((document) => createWrite(collection, document)),
                ),
            ),
        deleteAutomation: (collection, id) => writeDocuments([{ collection, id, data: null }]),
    };
}
