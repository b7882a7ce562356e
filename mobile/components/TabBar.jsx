import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, createGlowShadow, gradients, radii, sizes, spacing, withAlpha } from '../constants/theme';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { GradientIcon } from './GradientIcon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MAX_CENTER_WIDTH_RATIO = 0.195;
const FADE_COLORS = [withAlpha(colors.screenBackground, 0), colors.screenBackground];
const INACTIVE_CENTER_GRADIENT = [colors.inactiveHomeTab, colors.inactiveHomeTab];

function TabContent({ options, color }) {
    return (
        <>
            {options.tabBarIcon({ color, size: 22 })}
            <Text variant="labelSmall" color={color} numberOfLines={1} allowFontScaling={false}>
                {options.title}
            </Text>
        </>
    );
}

function CenterTabContent({ options, isFocused }) {
    const { width } = useWindowDimensions();
    return (
        <View style={isFocused && styles.glow}>
            <GradientIcon
                size={Math.min(sizes.tabBar, width * MAX_CENTER_WIDTH_RATIO)}
                gradient={isFocused ? gradients.brand : INACTIVE_CENTER_GRADIENT}
                style={styles.content}
            >
                <TabContent options={options} color={isFocused ? colors.primaryText : colors.secondaryText} />
            </GradientIcon>
        </View>
    );
}

/** The floating tab bar, for the `tabBar` prop of `Tabs`. The index route's tab is drawn as a circle. */
export function TabBar({ state, descriptors, navigation }) {
    const { bottom } = useScreenInsets();

    function selectTab(route) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View style={[styles.container, { paddingBottom: bottom - spacing.small }]}>
            <LinearGradient colors={FADE_COLORS} locations={[0, 0.7]} style={styles.fade} />
            <View role="tablist" style={styles.bar}>
                <View style={styles.pill} />
                {state.routes.map((route, index) => {
                    const { options } = descriptors[route.key];
                    const isFocused = index === state.index;
                    const isCenter = route.name === 'index';
                    return (
                        <PressableScale
                            key={route.key}
                            role="tab"
                            aria-label={options.title}
                            aria-selected={isFocused}
                            haptic="selection"
                            onPress={() => selectTab(route)}
                            style={!isCenter && [styles.tab, styles.content]}
                        >
                            {isCenter ? (
                                <CenterTabContent options={options} isFocused={isFocused} />
                            ) : (
                                <TabContent
                                    options={options}
                                    color={isFocused ? colors.accentText : colors.mutedText}
                                />
                            )}
                        </PressableScale>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', pointerEvents: 'box-none' },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: { width: '90%', minWidth: 308, maxWidth: 460, flexDirection: 'row', paddingHorizontal: 6 },
    pill: {
        position: 'absolute',
        top: spacing.tiny,
        bottom: spacing.tiny,
        left: 0,
        right: 0,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.tabBarBackground,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    content: { gap: spacing.hairline },
    glow: { borderRadius: radii.round, boxShadow: createGlowShadow(colors.brandStart, 28) },
});
