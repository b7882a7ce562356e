import { Banner } from '../../components/Banner';
import { TriangleAlert } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { DeleteAutomationSheet } from './DeleteAutomationSheet';

/** Shows the stored scenes or rules that this app cannot parse, and lets the owner delete them. */
export function InvalidAutomationList({ collection, documents }) {
    const { canEdit } = useNetwork();
    const sheet = useSheet();

    return (
        <>
            {documents.map((document) => (
                <Banner
                    key={document.id}
                    icon={TriangleAlert}
                    color={colors.statusWarning}
                    title={document.name}
                    message="This version of Ingle can’t read it. Update the app, or delete it."
                    actionLabel={canEdit ? 'Delete' : undefined}
                    onAction={() => sheet.open(document)}
                />
            ))}
            <DeleteAutomationSheet {...sheet.sheetProps} collection={collection} document={sheet.value} />
        </>
    );
}
