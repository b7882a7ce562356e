import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { RadialGlow } from './RadialGlow';

const HEADER_GLOW = { cx: '50%', cy: 0, rx: '100%', ry: 240 };
const CONTENT_GLOW = { cx: '50%', cy: 250, rx: 260, ry: 260 };

/** The background, header and footer of `Screen` and `ListScreen`. `renderContent` receives the content's style. */
export function ScreenFrame({ header, footer, hasTabBar, isWide, glowColor, renderContent }) {
    const insets = useScreenInsets();
    const columnStyle = [styles.column, { maxWidth: isWide ? sizes.wideContentWidth : sizes.contentWidth }];
    const bottomInset = insets.bottom + (hasTabBar ? sizes.tabBar + spacing.small : 0);

    return (
        <View style={styles.screen}>
            <RadialGlow color={colors.headerGradient} ellipse={HEADER_GLOW} />
            {Boolean(glowColor) && <RadialGlow color={glowColor} opacity={0.22} ellipse={CONTENT_GLOW} />}
            <KeyboardAvoidingView behavior="padding" style={[styles.body, { paddingTop: insets.top }]}>
                {Boolean(header) && <View style={[columnStyle, styles.header]}>{header}</View>}
                {renderContent([columnStyle, styles.content, { paddingBottom: footer ? spacing.gap : bottomInset }])}
                {Boolean(footer) && (
                    <View style={[columnStyle, styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    body: { flex: 1 },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.gutter },
    header: { gap: spacing.gap, paddingBottom: spacing.small },
    content: { flexGrow: 1, paddingTop: spacing.tiny },
    footer: { gap: spacing.gap, paddingTop: spacing.small },
});
