import { colors } from '../constants/theme';
import { Plus } from './icons';
import { ListRow } from './ListRow';
import { Text } from './Text';

export function AddRow({ title, ...rowProps }) {
    return (
        <ListRow
            icon={Plus}
            color={colors.accentText}
            isIconPlain
            title={<Text variant="link">{title}</Text>}
            hasChevron={false}
            {...rowProps}
        />
    );
}
