import { useAndroidBack } from '../hooks/useAndroidBack';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useReferenceCounter } from '../hooks/useReferenceCounter';
import { useSheet } from '../hooks/useSheet';
import { UnsavedChangesContext } from '../hooks/useUnsavedChanges';
import { DiscardSheet } from './DiscardSheet';
import { PageHeader } from './PageHeader';
import { Screen } from './Screen';

/**
 * A screen that shows one of several steps. Back calls `onPreviousStep`, or without it leaves the screen.
 * Either asks first while the step reports changes with `useUnsavedChanges`.
 * Set `hasOuterLeaveGuard` if the caller has its own `useLeaveGuard`, so that leaving asks only once.
 */
export function StepScreen({ title, subtitle, onPreviousStep, hasOuterLeaveGuard, footer, children }) {
    const [isDirty, registerChanges] = useReferenceCounter();
    const leaveGuard = useLeaveGuard(isDirty && !hasOuterLeaveGuard);
    const discardSheet = useSheet();
    const requestPreviousStep = isDirty ? discardSheet.open : onPreviousStep;
    useAndroidBack(Boolean(onPreviousStep), requestPreviousStep);

    const header = <PageHeader title={title} subtitle={subtitle} onBack={onPreviousStep && requestPreviousStep} />;
    return (
        <Screen header={header} footer={footer}>
            <UnsavedChangesContext value={registerChanges}>{children}</UnsavedChangesContext>
            <DiscardSheet guard={leaveGuard} />
            <DiscardSheet guard={{ sheetProps: discardSheet.sheetProps, discardChanges: onPreviousStep }} />
        </Screen>
    );
}
