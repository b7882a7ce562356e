import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { ShieldCheck } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { ChatAnswer } from './ChatAnswer';

export function ChatExchange({ exchange: { text, answer }, onChoose, onInspect }) {
    return (
        <Column gap={spacing.small}>
            <Row justify="flex-end" gap={spacing.tiny}>
                <IconButton
                    icon={ShieldCheck}
                    variant="plain"
                    label={`See what it got for: ${text}`}
                    onPress={onInspect}
                />
                <View style={styles.message}>
                    <Text variant="input">{text}</Text>
                </View>
            </Row>
            <View aria-live="polite" style={styles.answer}>
                <ChatAnswer answer={answer} onChoose={onChoose} />
            </View>
        </Column>
    );
}

const styles = StyleSheet.create({
    message: {
        flexShrink: 1,
        paddingVertical: spacing.gap,
        paddingHorizontal: spacing.card,
        borderRadius: radii.card,
        borderBottomRightRadius: radii.tiny,
        backgroundColor: colors.accentFill,
    },
    answer: { marginRight: spacing.section },
});
