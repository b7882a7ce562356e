import { colors } from '../constants/theme';
import { Circle, CircleCheck } from './icons';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }) {
    const Indicator = isSelected ? CircleCheck : Circle;
    const color = isSelected ? colors.accentText : colors.mutedText;
    return (
        <ListRow
            role="radio"
            aria-checked={Boolean(isSelected)}
            haptic="selection"
            color={color}
            isIconPlain
            indicator={<Indicator color={color} strokeWidth={isSelected ? 2 : 1.5} />}
            {...rowProps}
        />
    );
}
