import { PLANS } from '@ingle/domain/plans';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { GradientIcon } from '../../components/GradientIcon';
import { IconCircle } from '../../components/IconCircle';
import { Building2, Check, House, Sprout } from '../../components/icons';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../constants/theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { capitalizeFirst, formatCount } from '../../utils/formatText';
import { LIMITS } from './planLabels';

const PLAN_APPEARANCES = {
    free: { icon: Sprout, tagline: 'For a first few rooms' },
    plus: { icon: House, tagline: 'For a whole home and its guests' },
    pro: { icon: Building2, tagline: 'For a large home or a business' },
};

export function PlanCard({ planTier, isCurrent, children }) {
    const { icon, tagline } = PLAN_APPEARANCES[planTier];
    const isTextLarge = useIsTextLarge();
    const PlanIcon = isCurrent ? GradientIcon : IconCircle;

    return (
        <Card tint={isCurrent ? colors.accentFill : undefined}>
            <Row>
                {!isTextLarge && <PlanIcon icon={icon} size={sizes.touchTarget} />}
                <Column gap={0} isFlexible>
                    <Text role="heading" aria-level={3} variant="title">
                        {capitalizeFirst(planTier)}
                    </Text>
                    <Text variant="caption">{tagline}</Text>
                </Column>
                {isCurrent && <Chip icon={Check} label="Current" />}
            </Row>
            <Row gap={spacing.small} isWrapping>
                {Object.values(LIMITS).map(({ fieldName, noun, icon: LimitIcon }) => (
                    <Row key={fieldName} gap={spacing.small} style={styles.limit}>
                        <LimitIcon size={sizes.smallIcon} color={colors.accentText} />
                        <Text>{formatCount(PLANS[planTier][fieldName], noun)}</Text>
                    </Row>
                ))}
            </Row>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    limit: { minWidth: '47%' },
});
