import { useMemo } from 'react';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { compareNames } from '../../utils/compareNames';

/**
 * Parses the scenes or rules in Firestore, whose security rules cannot check inside a list.
 * `documents` have every default filled in; `invalidDocuments` have only `id` and `name`. Both are sorted by name.
 */
export function useValidDocuments(collection, schema) {
    const storedDocuments = useCloudDocuments(collection);

    return useMemo(() => {
        const results = storedDocuments
            .map((document) => ({ id: document.id, name: document.name, data: schema.safeParse(document).data }))
            .sort((first, second) => compareNames(first.name, second.name));
        return {
            documents: results.filter(({ data }) => data).map(({ id, data }) => ({ ...data, id })),
            invalidDocuments: results.filter(({ data }) => !data).map(({ id, name }) => ({ id, name })),
        };
    }, [storedDocuments, schema]);
}
