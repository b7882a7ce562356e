import { Banner } from '../../../components/Banner';
import { TriangleAlert, Workflow } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { colors } from '../../../constants/theme';

export function WarningList({ warnings }) {
    return warnings.map(({ title, message, needsConfirmation }, index) =>
        needsConfirmation ? (
            <Banner
                key={index}
                icon={TriangleAlert}
                color={colors.statusWarning}
                isTinted
                title={title}
                message={message}
            />
        ) : (
            <Note key={index} icon={Workflow}>
                {title}
            </Note>
        ),
    );
}
