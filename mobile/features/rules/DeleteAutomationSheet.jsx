import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../utils/toast';
import { useAutomationStore } from './useAutomationStore';

export const NOUNS_BY_COLLECTION = { scenes: 'scene', rules: 'rule' };

const CONSEQUENCES_BY_COLLECTION = {
    scenes: 'It disappears for everyone. Your devices stay as they are, and so do rules that copied its actions.',
    rules: 'It stops running, a waiting run is cancelled, and its activity is erased. No device changes.',
};

export function DeleteAutomationSheet({ collection, document, onDeleted, ...sheetProps }) {
    const { deleteAutomation } = useAutomationStore();

    async function deleteDocument() {
        await deleteAutomation(collection, document.id);
        showToast(`Deleted ${document.name}.`, { tone: 'success' });
        onDeleted?.();
    }

    return (
        <ConfirmSheet
            {...sheetProps}
            title={`Delete ${document?.name}?`}
            message={CONSEQUENCES_BY_COLLECTION[collection]}
            confirmLabel={`Delete ${NOUNS_BY_COLLECTION[collection]}`}
            isDestructive
            onConfirm={deleteDocument}
        />
    );
}
