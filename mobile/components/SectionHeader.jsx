import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

export function SectionHeader({ title, actionLabel, onAction, isActionDisabled, style }) {
    const isTextLarge = useIsTextLarge();

    return (
        <Row justify="space-between" isWrapping={isTextLarge} style={[styles.header, style]}>
            <Text role="heading" aria-level={2} variant="overline">
                {title}
            </Text>
            {Boolean(actionLabel) && <TextLink label={actionLabel} isDisabled={isActionDisabled} onPress={onAction} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: spacing.gutter, marginTop: spacing.tiny },
});
