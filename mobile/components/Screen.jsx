import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';

export function Screen({ isScrollable = true, style, children, ...frameProps }) {
    function renderContent(contentStyle) {
        if (!isScrollable) {
            return <View style={[contentStyle, styles.content, styles.fixedContent, style]}>{children}</View>;
        }
        return (
            <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[contentStyle, styles.content, style]}
            >
                {children}
            </ScrollView>
        );
    }

    return <ScreenFrame renderContent={renderContent} {...frameProps} />;
}

const styles = StyleSheet.create({
    content: { gap: spacing.gap },
    fixedContent: { flexBasis: 0 },
});
