import { RESOURCE_CATEGORIES } from '@ingle/domain/resources';
import { useMemo } from 'react';
import { useHubSelector } from '../../hooks/useHubSelector';
import { compareNames } from '../../utils/compareNames';

const CATEGORY_ORDER = ['thermostat', 'valve', ...RESOURCE_CATEGORIES];

/** Orders resources by category, controls before sensors, and then by name. */
export function compareResources(first, second) {
    return (
        CATEGORY_ORDER.indexOf(first.category) - CATEGORY_ORDER.indexOf(second.category) ||
        compareNames(first.name, second.name)
    );
}

/** Returns the ids of the resources that satisfy `predicate`, in display order. A new value causes no render. */
export function useResourceIds(predicate) {
    const sortKeys = useHubSelector('resources', (resources) =>
        resources.filter(predicate).map(({ id, name, category }) => ({ id, name, category })),
    );
    return useMemo(() => [...sortKeys].sort(compareResources).map(({ id }) => id), [sortKeys]);
}
