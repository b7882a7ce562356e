import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useIsTextExtraLarge } from '../hooks/useIsTextExtraLarge';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { Card } from './Card';
import { Column } from './Column';
import { ChevronRight, Info } from './icons';
import { Text } from './Text';
import { TextLink } from './TextLink';

export function Banner({
    icon: Icon = Info,
    color = colors.accentText,
    title,
    message,
    isTinted,
    actionLabel,
    onAction,
    isActionBelow,
    onPress,
    style,
}) {
    const isTextLarge = useIsTextLarge();
    const isTextExtraLarge = useIsTextExtraLarge();
    const isStacked = isActionBelow || isTextLarge;
    const action = Boolean(actionLabel) && <TextLink label={actionLabel} onPress={onAction} />;
    const hasTwoLines = Boolean(title && message);

    return (
        <Card
            tint={isTinted ? color : undefined}
            onPress={onPress}
            style={[styles.banner, isStacked && styles.topAligned, style]}
        >
            {!isTextExtraLarge && <Icon size={sizes.icon} color={color} />}
            <Column gap={spacing.hairline} isFlexible>
                <Text
                    variant={hasTwoLines ? 'subtitle' : 'link'}
                    weight={hasTwoLines ? 'semiBold' : 'regular'}
                    color={colors.primaryText}
                >
                    {title || message}
                </Text>
                {hasTwoLines && <Text variant="caption">{message}</Text>}
                {isStacked && action && <View style={styles.actionBelow}>{action}</View>}
            </Column>
            {!isStacked && action}
            {onPress && <ChevronRight size={sizes.icon} color={colors.mutedText} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.gap },
    topAligned: { alignItems: 'flex-start', paddingVertical: spacing.card },
    actionBelow: { alignItems: 'flex-start', marginTop: spacing.tiny },
});
