import { StyleSheet, Text as NativeText } from 'react-native';
import { fontFamilies, typography } from '../constants/theme';

/** As in the system's own text styles, larger type grows less. */
function getMaxFontScale(fontSize) {
    if (fontSize >= typography.headline.fontSize) {
        return 1.25;
    }
    return fontSize >= typography.title.fontSize ? 1.6 : 2;
}

export function Text({ variant = 'body', color, weight, isCentered, style, ...textProps }) {
    const variantStyle = typography[variant];
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
            lineBreakStrategyIOS="push-out"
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
    text: { flexShrink: 1, minWidth: 0 },
    centered: { textAlign: 'center' },
    // A fixed line height does not shrink with the font, so iOS may find no size that fits and use its minimum.
    fitted: { lineHeight: undefined },
});
