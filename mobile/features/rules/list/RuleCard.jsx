import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../constants/theme';
import { useIsTextExtraLarge } from '../../../hooks/useIsTextExtraLarge';
import { useNetwork } from '../../../hooks/useNetwork';
import { RuleToggle } from '../RuleToggle';
import { useRuleHome } from '../useRuleHome';
import { useRuleStatus } from '../useRuleStatus';
import { describeRule } from '../wording/describeRule';

const CARD_PADDING = 14;
const TOGGLE_CLEARANCE = 54;

/** The toggle overlays the card as a sibling, so that each is a separate control. */
export const RuleCard = memo(function RuleCard({ rule }) {
    const { isOwner, getPath } = useNetwork();
    const isTextExtraLarge = useIsTextExtraLarge();
    const home = useRuleHome(rule);
    const { icon, color, title, summary = title, progress } = useRuleStatus(rule, home);

    return (
        <View style={styles.container}>
            <Card onPress={() => router.push(getPath(`rule/${rule.id}`))} style={styles.card}>
                <Row style={isOwner && styles.besideToggle}>
                    {!isTextExtraLarge && <IconCircle icon={icon} color={color} />}
                    <Column gap={1} isFlexible>
                        <Text variant="subtitle">{rule.name}</Text>
                        <Text variant="caption" color={color}>
                            {summary}
                        </Text>
                    </Column>
                </Row>
                <Text variant="link" weight="regular" color={colors.secondaryText} numberOfLines={4}>
                    {describeRule(rule, home)}
                </Text>
                {progress !== undefined && <ProgressBar label={title} fraction={progress} color={color} />}
            </Card>
            <View style={styles.toggle}>
                <RuleToggle rule={rule} home={home} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    card: { flexGrow: 1, gap: spacing.small, paddingVertical: CARD_PADDING },
    besideToggle: { paddingRight: TOGGLE_CLEARANCE },
    toggle: { position: 'absolute', top: CARD_PADDING + 1, right: spacing.card + 1 },
});
