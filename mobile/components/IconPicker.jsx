import { colors, spacing } from '../constants/theme';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { Row } from './Row';

export function IconPicker({ label, options, value, onChange }) {
    return (
        <Row role="radiogroup" aria-label={label} gap={spacing.gap} isWrapping>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <PressableScale
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        haptic="selection"
                        onPress={() => onChange(option.value)}
                    >
                        <IconCircle
                            icon={option.icon}
                            size={48}
                            color={isSelected ? colors.accentFill : colors.secondaryText}
                            isFilled={isSelected}
                        />
                    </PressableScale>
                );
            })}
        </Row>
    );
}
