import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Button } from './Button';
import { Column } from './Column';
import { HeroIcon } from './HeroIcon';
import { Text } from './Text';

export function EmptyState({
    icon,
    gradient,
    title,
    message,
    actionLabel,
    onAction,
    disabledReason,
    isInactive,
    style,
    children,
}) {
    return (
        <Column style={[styles.state, style]}>
            {icon && <HeroIcon icon={icon} gradient={gradient} isInactive={isInactive} />}
            <Column gap={spacing.small} style={styles.texts}>
                <Text role="heading" aria-level={2} variant="title" isCentered>
                    {title}
                </Text>
                <Text color={colors.mutedText} isCentered>
                    {message}
                </Text>
            </Column>
            {Boolean(actionLabel) && <Button label={actionLabel} disabledReason={disabledReason} onPress={onAction} />}
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    state: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingTop: spacing.small },
    texts: { paddingHorizontal: spacing.gap, paddingBottom: spacing.small },
});
