import { useCallback, useState } from 'react';

/** Holds a sheet's open state. `value`, the argument of `open`, is kept while the sheet animates closed. */
export function useSheet() {
    const [{ isOpen, value }, setState] = useState({ isOpen: false, value: undefined });
    const open = useCallback((nextValue) => setState({ isOpen: true, value: nextValue }), []);
    const close = useCallback(() => setState((state) => ({ ...state, isOpen: false })), []);

    return { isOpen, value, open, close, sheetProps: { isOpen, onClose: close } };
}
