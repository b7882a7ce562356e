import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { DeleteAutomationSheet, NOUNS_BY_COLLECTION } from './DeleteAutomationSheet';

/** Deletes the scene or rule of an editor, and returns to its list. */
export function DeleteAutomationButton({ collection, document, guard }) {
    const { getPath, canEdit } = useNetwork();
    const sheet = useSheet();

    return (
        <>
            <Button
                variant="destructiveText"
                label={`Delete ${NOUNS_BY_COLLECTION[collection]}`}
                isDisabled={!canEdit}
                onPress={sheet.open}
            />
            <DeleteAutomationSheet
                {...sheet.sheetProps}
                collection={collection}
                document={document}
                onDeleted={() => guard.leave(() => router.dismissTo(getPath(collection)))}
            />
        </>
    );
}
