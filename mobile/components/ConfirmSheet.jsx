import { useSheetAction } from '../hooks/useSheetAction';
import { BaseSheet } from './BaseSheet';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Text } from './Text';

export function ConfirmSheet({
    isOpen,
    onClose,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    disabledReason,
    onConfirm,
    children,
}) {
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction(onConfirm, onClose);

    const footer = (
        <>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isRunning}
                disabledReason={disabledReason}
                onPress={run}
            />
            <Button label={cancelLabel} variant="secondary" isDisabled={isRunning} onPress={closeSheet} />
        </>
    );

    return (
        <BaseSheet isOpen={isOpen} onClose={closeSheet} title={title} footer={footer}>
            {Boolean(message) && <Text>{message}</Text>}
            {children}
            <InlineError message={errorMessage} />
        </BaseSheet>
    );
}
