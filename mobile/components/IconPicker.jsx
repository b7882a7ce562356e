import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { Row } from './Row';

export function IconPicker({ label, options, value, onChange }) {
    return (
        <Row role="radiogroup" aria-label={label} gap={0} isWrapping>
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
                        style={styles.option}
                    >
                        <IconCircle
                            icon={option.icon}
                            size={sizes.touchTarget}
                            color={isSelected ? colors.accentFill : colors.secondaryText}
                            isFilled={isSelected}
                        />
                    </PressableScale>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    // Six columns at every screen width.
    option: { width: '16.6%', alignItems: 'center', paddingVertical: spacing.tiny },
});
