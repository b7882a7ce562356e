import { colors } from '../constants/theme';
import { Square, SquareCheck } from './icons';
import { ListRow } from './ListRow';

export function CheckRow({ isChecked, onChange, ...rowProps }) {
    return (
        <ListRow
            role="checkbox"
            aria-checked={Boolean(isChecked)}
            haptic="selection"
            indicator={
                isChecked ? (
                    <SquareCheck color={colors.accentText} />
                ) : (
                    <Square color={colors.mutedText} strokeWidth={1.5} />
                )
            }
            onPress={() => onChange(!isChecked)}
            {...rowProps}
        />
    );
}
