import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** One small line of explanation. `color` is the icon's. */
export function Note({
    icon: Icon,
    color = colors.accentText,
    textColor,
    actionLabel,
    onAction,
    isCentered,
    style,
    children,
    ...viewProps
}) {
    const isActionBelow = useIsTextLarge() && Boolean(actionLabel);

    return (
        <Row
            gap={spacing.small}
            justify="center"
            isWrapping={isActionBelow}
            style={[styles.note, style]}
            {...viewProps}
        >
            {Icon && (
                <View>
                    <Icon size={sizes.smallIcon} color={color} />
                </View>
            )}
            <Text
                variant="caption"
                color={textColor}
                isCentered={isCentered && !Icon}
                style={[!isCentered && styles.text, isActionBelow && styles.wideText]}
            >
                {children}
            </Text>
            {Boolean(actionLabel) && <TextLink label={actionLabel} onPress={onAction} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: spacing.tiny },
    text: { flex: 1 },
    wideText: { minWidth: '80%' },
});
