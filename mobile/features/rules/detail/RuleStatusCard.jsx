import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { useRuleStatus } from '../useRuleStatus';
import { describeRule } from '../wording/describeRule';

export function RuleStatusCard({ rule, home }) {
    const { icon, color, title, detail, progress } = useRuleStatus(rule, home);

    return (
        <Card>
            <Row accessible>
                <IconCircle icon={icon} color={color} />
                <Column gap={1} isFlexible>
                    <Text variant="subtitle">{title}</Text>
                    <Text variant="caption">{detail}</Text>
                </Column>
            </Row>
            {progress !== undefined && <ProgressBar label={title} fraction={progress} color={color} />}
            <Text variant="link" weight="regular" color={colors.secondaryText}>
                {describeRule(rule, home)}
            </Text>
        </Card>
    );
}
