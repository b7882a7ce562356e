import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';

export function Screen({ style, children, ...frameProps }) {
    function renderContent(contentStyle) {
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
});
