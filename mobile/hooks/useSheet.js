import { useCallback, useState } from 'react';

/**
 * Holds a sheet's open state. `value`, the argument of `open`, is kept while the sheet animates closed. `openCount`
 * is a React key that resets a component on each opening.
 */
export function useSheet() {
    const [{ isOpen, value, openCount }, setState] = useState({ isOpen: false, value: undefined, openCount: 0 });
    const open = useCallback(
        (nextValue) => setState((state) => ({ isOpen: true, value: nextValue, openCount: state.openCount + 1 })),
        [],
    );
    const close = useCallback(() => setState((state) => ({ ...state, isOpen: false })), []);

    return { isOpen, value, openCount, open, close, sheetProps: { isOpen, onClose: close } };
}
