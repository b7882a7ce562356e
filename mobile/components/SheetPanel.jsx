import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetFlatList,
    BottomSheetFooter,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { colors, durations, radii, sizes, spacing } from '../constants/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { SheetContext } from './SheetContext';

const ANIMATION_CONFIG = { duration: durations.stateChangeMs, easing: Easing.out(Easing.cubic) };
const LIST_SNAP_POINTS = ['92%'];

function Backdrop(backdropProps) {
    return (
        <BottomSheetBackdrop
            {...backdropProps}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            accessibilityLabel="Dismiss"
            accessibilityHint="Closes this sheet"
            style={[backdropProps.style, styles.backdrop]}
        />
    );
}

function Background({ style }) {
    return <View style={[style, styles.background]} />;
}

function Handle() {
    return <View style={styles.handle} />;
}

// The footer's content comes from the context, because a new `footerComponent` would remount it on every render.
function Footer({ animatedFooterPosition }) {
    const { footer, onFooterLayout } = useContext(SheetContext);
    const { bottom } = useScreenInsets();
    return (
        <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
            <View onLayout={onFooterLayout} style={[styles.footer, { paddingBottom: bottom }]}>
                {footer}
            </View>
        </BottomSheetFooter>
    );
}

/** The visible part of a `Sheet`. It opens when mounted, and closes when `isOpen` becomes false. */
export function SheetPanel({
    isOpen,
    isCovered,
    dismissalCount,
    onDismiss,
    label,
    header,
    footer,
    listProps,
    children,
}) {
    const sheetRef = useRef(null);
    const onCloseRef = useRef(null);
    const insets = useScreenInsets();
    const { width, height } = useWindowDimensions();
    const [footerHeight, setFooterHeight] = useState(spacing.gap + sizes.control + insets.bottom);
    const [hasOpened, setHasOpened] = useState(false);
    const isKeyboardVisible = useIsKeyboardVisible();
    const isActive = isOpen && !isCovered;
    const bottomSpacer = <View style={{ height: footer ? footerHeight : insets.bottom }} />;
    // The system keeps a focused field inside the scroll view, so the footer must not cover any of it during input.
    const scrollStyle = { marginBottom: footer && isKeyboardVisible ? footerHeight : 0 };
    const context = { hasOpened, footer, onFooterLayout: (event) => setFooterHeight(event.nativeEvent.layout.height) };

    // BottomSheet calls the `onClose` from the start of its closing animation, which predates any later edit.
    useLayoutEffect(() => {
        onCloseRef.current = isOpen ? onDismiss : null;
    });

    useEffect(() => {
        if (!isOpen) {
            sheetRef.current.forceClose();
        } else if (dismissalCount > 0) {
            // The owner kept the sheet open after a swipe or a tap on the backdrop, for example to ask about changes.
            sheetRef.current.expand();
        }
    }, [isOpen, dismissalCount]);

    const content = (
        <View style={styles.content}>
            {header}
            {children}
        </View>
    );

    return (
        <SheetContext value={context}>
            <View
                role="dialog"
                aria-label={label}
                aria-modal={isActive}
                aria-hidden={!isActive}
                onAccessibilityEscape={onDismiss}
                style={[styles.overlay, !isOpen && styles.closing]}
            >
                <BottomSheet
                    ref={sheetRef}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    animationConfigs={ANIMATION_CONFIG}
                    enableDynamicSizing={!listProps}
                    snapPoints={listProps && LIST_SNAP_POINTS}
                    maxDynamicContentSize={height - insets.top}
                    topInset={insets.top}
                    enablePanDownToClose
                    enableOverDrag={false}
                    overDragResistanceFactor={0}
                    enableBlurKeyboardOnGesture
                    activeOffsetY={[-spacing.gap, spacing.gap]}
                    keyboardBlurBehavior="restore"
                    backdropComponent={Backdrop}
                    backgroundComponent={Background}
                    handleComponent={Handle}
                    footerComponent={footer ? Footer : undefined}
                    onChange={() => setHasOpened(true)}
                    onClose={() => onCloseRef.current?.()}
                    style={{ marginHorizontal: Math.max(0, (width - sizes.contentWidth) / 2) }}
                >
                    {listProps ? (
                        <BottomSheetFlatList
                            style={scrollStyle}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.scrollContent}
                            ListFooterComponent={bottomSpacer}
                            ListHeaderComponent={content}
                            {...listProps}
                        />
                    ) : (
                        <BottomSheetScrollView
                            style={scrollStyle}
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.scrollContent}
                        >
                            {content}
                            {bottomSpacer}
                        </BottomSheetScrollView>
                    )}
                </BottomSheet>
            </View>
        </SheetContext>
    );
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
    closing: { pointerEvents: 'none' },
    backdrop: { backgroundColor: colors.scrim },
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderTopWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.cardBackground,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: 10,
        marginBottom: spacing.gap,
        borderRadius: radii.round,
        backgroundColor: colors.sheetHandle,
    },
    scrollContent: { paddingHorizontal: spacing.gutter },
    content: { gap: spacing.gap, paddingVertical: spacing.tiny },
    footer: {
        gap: spacing.small,
        paddingTop: spacing.gap,
        paddingHorizontal: spacing.gutter,
        backgroundColor: colors.cardBackground,
    },
});
