import { ADD_ON_CATEGORIES, addOnSchema, installationSchema } from '@ingle/domain/add-ons/documents';
import { useMemo } from 'react';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { compareNames } from '../../utils/compareNames';

/** Leaves out the documents that this version of the app does not understand. */
function parseDocuments(schema, documents) {
    return documents.map((document) => schema.safeParse(document).data).filter(Boolean);
}

/** An add-on that has left the catalogue stays visible until the owner uninstalls it. */
function createUnlistedAddOn(installation) {
    return {
        ...installation,
        isUnlisted: true,
        tagline: 'No longer in the store',
        description: 'This add-on has left the store. Uninstall it to free its place in your plan.',
        scopes: installation.grantedScopes,
    };
}

function mergeAddOns(catalogueDocuments, installationDocuments) {
    const getRank = ({ category }) => ADD_ON_CATEGORIES.indexOf(category);
    const listed = parseDocuments(addOnSchema, catalogueDocuments).sort(
        (first, second) => getRank(first) - getRank(second) || compareNames(first.name, second.name),
    );
    const installations = parseDocuments(installationSchema, installationDocuments);
    const unlisted = installations.filter(({ id }) => !listed.some((addOn) => addOn.id === id));
    return [...listed, ...unlisted.map(createUnlistedAddOn)].map((addOn) => {
        const installation = installations.find(({ id }) => id === addOn.id);
        // An installation keeps the terms that the owner accepted, whatever the catalogue says now.
        const { history, intervalHours } = installation ?? addOn;
        return { ...addOn, history, intervalHours, installation };
    });
}

/** Returns the catalogue. For the owner, an installed add-on has its `installation`. */
export function useAddOns() {
    const catalogue = useCloudDocuments('addOns');
    const installations = useCloudDocuments('installations');
    return useMemo(() => mergeAddOns(catalogue, installations), [catalogue, installations]);
}
