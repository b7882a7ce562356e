import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { describeUsage } from './planLabels';

/** "18 of 50 devices" above a bar, with `children` at the right. */
export function UsageMeter({ limitName, usage, variant = 'caption', children }) {
    const label = describeUsage(limitName, usage);
    return (
        <Column gap={spacing.small}>
            <Row gap={spacing.tiny} justify="space-between" isWrapping>
                <Text variant={variant}>{label}</Text>
                {children}
            </Row>
            <ProgressBar
                label={label}
                fraction={usage.usedCount / usage.limit}
                color={usage.isReached ? colors.statusWarning : undefined}
            />
        </Column>
    );
}
