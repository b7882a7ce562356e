import { StyleSheet, View } from 'react-native';
import { colors, MAX_HEADER_FONT_SCALE, sizes, spacing } from '../constants/theme';
import { PressableScale } from './PressableScale';
import { SlantedView } from './SlantedView';
import { Text } from './Text';

/** A screen's heading. With `onPress` it is a button, followed by `icon`. */
export function HeaderTitle({ title, variant, icon: Icon, label, onPress }) {
    const isDisplay = variant === 'display';
    const text = (
        <Text
            role="heading"
            variant={variant}
            numberOfLines={isDisplay ? 1 : 2}
            adjustsFontSizeToFit={isDisplay}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.heading}
        >
            {title}
        </Text>
    );

    const heading = isDisplay ? <SlantedView>{text}</SlantedView> : text;

    if (!onPress) {
        return heading;
    }
    return (
        <PressableScale aria-label={label} hitSlop={spacing.gap} onPress={onPress} style={styles.button}>
            {heading}
            <View>
                <Icon size={isDisplay ? sizes.icon : sizes.smallIcon} color={colors.mutedText} />
            </View>
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    // Negative letter spacing would otherwise clip the last glyph.
    heading: { paddingRight: spacing.hairline },
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: spacing.small,
    },
});
