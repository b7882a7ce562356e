import { createContext, use, useLayoutEffect } from 'react';

/** Holds the `retain` function of a `useReferenceCounter` that counts the edited forms below it. */
export const UnsavedChangesContext = createContext(null);

/** While `isDirty`, the enclosing `Sheet` or `StepScreen`, if there is one, asks before the user leaves it. */
export function useUnsavedChanges(isDirty) {
    const registerChanges = use(UnsavedChangesContext);
    useLayoutEffect(() => (isDirty ? registerChanges?.() : undefined), [isDirty, registerChanges]);
}
