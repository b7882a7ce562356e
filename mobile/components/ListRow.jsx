import { StyleSheet, View } from 'react-native';
import { colors, opacities, sizes, spacing } from '../constants/theme';
import { IconCircle } from './IconCircle';
import { ChevronRight } from './icons';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

/**
 * `indicator` is drawn inside the row's touch target. `trailing` and the action are outside it, so that they can be
 * controls of their own.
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
    indicator,
    trailing,
    actionLabel,
    onAction,
    onPress,
    hasChevron = Boolean(onPress) && !trailing && !indicator && !actionLabel,
    isDisabled,
    style,
    ...containerProps
}) {
    const Container = onPress ? PressableScale : View;

    return (
        <Row style={style}>
            <Container
                accessible
                style={[styles.content, isDisabled && styles.disabled]}
                {...(onPress && { onPress, isDisabled })}
                {...containerProps}
            >
                {leading}
                {Icon && (
                    <View>
                        {isIconPlain ? (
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
                </View>
                {Boolean(value) && (
                    <Text
                        variant={subtitle && !onPress ? 'caption' : 'body'}
                        color={colors.mutedText}
                        style={styles.value}
                    >
                        {value}
                    </Text>
                )}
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
        flex: 1,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingVertical: spacing.gap,
    },
    texts: { flex: 1, gap: 1 },
    value: { maxWidth: '50%', textAlign: 'right' },
    disabled: { opacity: opacities.disabled },
});
