import { StyleSheet, View } from 'react-native';
import { colors, opacities, sizes, spacing } from '../constants/theme';
import { useIsTextExtraLarge } from '../hooks/useIsTextExtraLarge';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { IconCircle } from './IconCircle';
import { ChevronRight } from './icons';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

/**
 * `detail` (a text or a chip) and `indicator` (an icon or a toggle) are drawn inside the row's touch target.
 * `trailing` and the action are outside it, so that they can be controls of their own. With large text the icon is
 * plain or omitted, and what does not fit moves below the title.
 */
export function ListRow({
    icon: Icon,
    color = colors.accentText,
    isIconPlain,
    leading,
    title,
    titleColor,
    subtitle,
    subtitleColor,
    value,
    detail,
    indicator,
    trailing,
    actionLabel,
    onAction,
    onPress,
    hasChevron = Boolean(onPress) && !trailing && !detail && !indicator && !actionLabel,
    isDisabled,
    style,
    ...containerProps
}) {
    const Container = onPress ? PressableScale : View;
    const isTextLarge = useIsTextLarge();
    const isTextExtraLarge = useIsTextExtraLarge();
    const valueText = Boolean(value) && (
        <Text
            variant={subtitle && !onPress ? 'caption' : 'body'}
            color={colors.mutedText}
            style={!isTextLarge && styles.value}
        >
            {value}
        </Text>
    );

    return (
        <Row isWrapping={isTextLarge} style={[isTextLarge && styles.wrapping, style]}>
            <Container
                accessible
                style={[styles.content, isTextLarge && styles.wideContent, isDisabled && styles.disabled]}
                {...(onPress && { onPress, isDisabled })}
                {...containerProps}
            >
                {!isTextExtraLarge && leading}
                {Icon && !isTextExtraLarge && (
                    <View>
                        {isIconPlain || isTextLarge ? (
                            <Icon size={sizes.icon} color={color} />
                        ) : (
                            <IconCircle icon={Icon} color={color} />
                        )}
                    </View>
                )}
                <View style={styles.texts}>
                    <Text variant="subtitle" color={titleColor}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="caption" color={subtitleColor}>
                            {subtitle}
                        </Text>
                    )}
                    {isTextLarge && valueText}
                    {isTextLarge && Boolean(detail) && <Row style={styles.detailBelow}>{detail}</Row>}
                </View>
                {!isTextLarge && valueText}
                {!isTextLarge && detail}
                {indicator}
                {hasChevron && <ChevronRight size={sizes.icon} color={colors.mutedText} />}
            </Container>
            {trailing}
            {Boolean(actionLabel) && <TextLink label={actionLabel} isDisabled={isDisabled} onPress={onAction} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 0,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingVertical: spacing.gap,
    },
    wrapping: { rowGap: 0, paddingVertical: spacing.small },
    wideContent: { flexBasis: '60%' },
    texts: { flex: 1, gap: 1 },
    value: { maxWidth: '50%', textAlign: 'right' },
    detailBelow: { marginTop: spacing.tiny },
    disabled: { opacity: opacities.disabled },
});
