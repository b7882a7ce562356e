import { useReferenceCounter } from '../hooks/useReferenceCounter';
import { useSheet } from '../hooks/useSheet';
import { UnsavedChangesContext } from '../hooks/useUnsavedChanges';
import { BaseSheet } from './BaseSheet';
import { DiscardSheet } from './DiscardSheet';

/**
 * A bottom sheet as high as its content. With `listProps` it is tall, and `children` head a virtualized list.
 * It asks before it is dismissed while `isDirty`, or while its content reports changes with `useUnsavedChanges`.
 */
export function Sheet({ isOpen, onClose, isDirty, children, ...sheetProps }) {
    const [isContentDirty, registerChanges] = useReferenceCounter();
    const discardSheet = useSheet();

    if (!isOpen && discardSheet.isOpen) {
        discardSheet.close();
    }

    return (
        <>
            <BaseSheet
                isOpen={isOpen}
                isCovered={discardSheet.isOpen}
                onClose={onClose}
                onDismiss={isDirty || isContentDirty ? discardSheet.open : onClose}
                {...sheetProps}
            >
                <UnsavedChangesContext value={registerChanges}>{children}</UnsavedChangesContext>
            </BaseSheet>
            {discardSheet.openCount > 0 && (
                <DiscardSheet guard={{ sheetProps: discardSheet.sheetProps, discardChanges: onClose }} />
            )}
        </>
    );
}
