import { ConfirmSheet } from './ConfirmSheet';

/** Asks before an edited form is left. `guard` is the result of `useLeaveGuard`. */
export function DiscardSheet({ guard, message = 'What you changed here hasn’t been saved.' }) {
    return (
        <ConfirmSheet
            {...guard.sheetProps}
            title="Discard changes?"
            message={message}
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={guard.discardChanges}
        />
    );
}
