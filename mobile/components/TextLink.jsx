import { StyleSheet } from 'react-native';
import { opacities, sizes, spacing } from '../constants/theme';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** An inline action. Negative margins keep its touch target from adding to the height of its row. */
export function TextLink({ label, isDisabled, style, ...pressableProps }) {
    return (
        <PressableScale
            isDisabled={isDisabled}
            style={[styles.link, isDisabled && styles.disabled, style]}
            {...pressableProps}
        >
            <Text variant="link">{label}</Text>
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.gap,
        margin: -spacing.gap,
    },
    disabled: { opacity: opacities.disabled },
});
