import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useHubItems } from './useHubItems';

function createMemoizedSelect() {
    let previous = {};
    return function selectValue(items, selector) {
        if (items !== previous.items || selector !== previous.selector) {
            previous = { items, selector, value: replaceEqualDeep(previous.value, selector(items)) };
        }
        return previous.value;
    };
}

/** Returns `selector(items)`, and renders only when that differs. Plain objects and arrays are compared deeply. */
export function useHubSelector(collection, selector) {
    const [selectValue] = useState(createMemoizedSelect);
    return useHubItems(collection, (items) => selectValue(items, selector));
}
