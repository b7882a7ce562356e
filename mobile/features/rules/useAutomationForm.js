import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { useAutomationStore } from './useAutomationStore';

/** The form behind the scene editor and the rule editor. `id` is undefined for a new document. */
export function useAutomationForm({ collection, id, schema, defaultValues }) {
    const { saveAutomations } = useAutomationStore();
    const form = useSubmitForm({ schema, defaultValues, onSubmit: saveDraft });
    const { errors, isDirty } = form.formState;
    const draft = useWatch({ control: form.control });
    const guard = useLeaveGuard(isDirty);

    async function saveDraft(fields) {
        await saveAutomations({ [collection]: [{ ...fields, id }] });
        playHaptic('success');
        showToast(`Saved ${fields.name}.`, { tone: 'success' });
        guard.leave();
    }

    function updateDraft(changes) {
        Object.entries(changes).forEach(([field, value]) => form.setValue(field, value, { shouldDirty: true }));
        // One field can resolve the error of another, so all are validated again.
        if (Object.keys(errors).length > 0) {
            form.trigger();
        }
    }

    return { ...form, draft, updateDraft, errors, guard };
}
