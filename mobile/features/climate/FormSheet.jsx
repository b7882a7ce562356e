import { useState } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useSheetAction } from '../../hooks/useSheetAction';

/**
 * A sheet that awaits `onSubmit` and closes, or shows its error. A `validationMessage` is shown instead and disables
 * the button. `removeLabel` and `onRemove` add a second, destructive action. It asks before it is dismissed with
 * `values` that differ from those it was mounted with.
 */
export function FormSheet({
    values,
    onClose,
    submitLabel,
    onSubmit,
    validationMessage,
    isSubmitDisabled,
    removeLabel,
    onRemove,
    ...sheetProps
}) {
    const [initialValues] = useState(values);
    const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction((action) => action(), onClose);

    const footer = (
        <>
            <InlineError message={validationMessage ?? errorMessage} />
            <Button
                label={submitLabel}
                isLoading={isRunning}
                isDisabled={isSubmitDisabled || Boolean(validationMessage)}
                onPress={() => run(onSubmit)}
            />
            {Boolean(removeLabel) && (
                <Button
                    label={removeLabel}
                    variant="destructiveText"
                    isDisabled={isRunning}
                    onPress={() => run(onRemove)}
                />
            )}
        </>
    );

    return <Sheet isDirty={isDirty} onClose={closeSheet} footer={footer} {...sheetProps} />;
}
