import { StyleSheet, Text as NativeText } from 'react-native';
import { fontFamilies, typography } from '../constants/theme';

const LARGE_FONT_SIZE = 26;

export function Text({ variant = 'body', color, weight, isCentered, style, ...textProps }) {
    const variantStyle = typography[variant];
    return (
        <NativeText
            maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.25 : 2}
            style={[
                styles.text,
                variantStyle,
                color && { color },
                weight && { fontFamily: fontFamilies[weight] },
                isCentered && styles.centered,
                textProps.adjustsFontSizeToFit && styles.fitted,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1 },
    centered: { textAlign: 'center' },
    // A fixed line height does not shrink with the font, so iOS may find no size that fits and use its minimum.
    fitted: { lineHeight: undefined },
});
