import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../constants/theme';
import { useServices } from '../services/ServicesContext';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Eye, EyeOff } from './icons';
import { InlineError } from './InlineError';
import { SheetContext, useSurfaceColor } from './SheetContext';
import { Text } from './Text';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** A labelled text input with its hint or error. Forms use `TextField`. */
export function InputField({
    label,
    isLabelHidden,
    icon: Icon,
    hint,
    errorMessage,
    isPassword,
    trailing,
    autoFocus,
    ref,
    onBlur,
    style,
    ...inputProps
}) {
    const { SheetTextInput } = useServices();
    const sheet = useContext(SheetContext);
    const inputRef = useRef(null);
    const Input = sheet ? SheetTextInput : TextInput;
    const backgroundColor = useSurfaceColor();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    useImperativeHandle(ref, () => inputRef.current, []);

    // A field that takes the focus while its sheet is still below the screen displaces the sheet.
    const shouldFocusInSheet = autoFocus && sheet?.hasOpened;
    useEffect(() => {
        if (shouldFocusInSheet) {
            inputRef.current.focus();
        }
    }, [shouldFocusInSheet]);

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Column gap={6} style={style}>
            {!isLabelHidden && (
                <Text aria-hidden variant="caption" weight="medium" color={colors.secondaryText} style={styles.caption}>
                    {label}
                </Text>
            )}
            <View
                style={[styles.field, { backgroundColor }, isFocused && styles.focused, errorMessage && styles.invalid]}
            >
                {Icon && <Icon size={sizes.icon} color={colors.mutedText} />}
                <Input
                    ref={inputRef}
                    autoFocus={autoFocus && !sheet}
                    aria-label={label}
                    aria-invalid={Boolean(errorMessage)}
                    placeholderTextColor={colors.mutedText}
                    // Android draws the selection opaque, behind white text.
                    selectionColor={colors.accentFill}
                    cursorColor={colors.accentText}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={2}
                    secureTextEntry={isPassword && !isRevealed}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, !isPassword && !trailing && styles.inputWithoutButton]}
                    {...(isPassword && PASSWORD_PROPS)}
                    {...inputProps}
                />
                {isPassword && (
                    <IconButton
                        variant="plain"
                        icon={isRevealed ? EyeOff : Eye}
                        label={isRevealed ? 'Hide password' : 'Show password'}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
                {trailing}
            </View>
            <InlineError message={errorMessage} style={styles.caption} />
            {Boolean(hint) && !errorMessage && (
                <Text variant="caption" style={styles.caption}>
                    {hint}
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    caption: { paddingHorizontal: spacing.gutter },
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.small,
        borderRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.cardBorder,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.statusAlert },
    // A line height misaligns a single-line input on iOS. The field's border shows the focus instead of an outline.
    input: {
        ...typography.input,
        lineHeight: undefined,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control - 2,
        padding: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    inputWithoutButton: { marginRight: spacing.gap },
});
