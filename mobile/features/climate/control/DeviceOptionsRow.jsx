import { Pencil } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { ResourceOptionsSheet } from '../../devices/ResourceOptionsSheet';

export function DeviceOptionsRow({ resourceId }) {
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon={Pencil}
                color={colors.secondaryText}
                title="Device options"
                subtitle="Rename, move or remove"
                onPress={sheet.open}
            />
            <ResourceOptionsSheet {...sheet.sheetProps} resourceId={resourceId} />
        </>
    );
}
