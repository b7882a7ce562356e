import { PLAN_TIERS } from '@ingle/domain/plans';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Info, Store } from '../../components/icons';
import { InlineError } from '../../components/InlineError';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNetwork } from '../../hooks/useNetwork';
import { getErrorMessage } from '../../utils/errorMessages';
import { capitalizeFirst, joinDetails } from '../../utils/formatText';
import { showToast } from '../../utils/toast';
import { PlanCard } from './PlanCard';
import { getPlanName, LIMITS } from './planLabels';
import { UsageMeter } from './UsageMeter';
import { usePlanService } from './usePlanService';

const MEMBER_VISIBLE_LIMITS = ['devices', 'sites'];

function UpgradeButton({ planTier }) {
    const { network, editDisabledReason } = useNetwork();
    const { purchase } = usePlanService();
    const { run, isRunning, error } = useAsyncAction(async () => {
        await purchase(planTier);
        showToast(`${network.name} is now on the ${getPlanName(planTier)}.`, { tone: 'success' });
    });

    return (
        <>
            <InlineError message={error && getErrorMessage(error)} />
            <Button
                label={`Upgrade to ${capitalizeFirst(planTier)}`}
                isCompact
                isLoading={isRunning}
                disabledReason={editDisabledReason}
                onPress={run}
            />
        </>
    );
}

function RemainingCount({ usage: { usedCount, limit, isReached } }) {
    return (
        <Text variant="caption" color={isReached ? colors.statusWarning : undefined}>
            {isReached ? 'Limit reached' : `${limit - usedCount} left`}
        </Text>
    );
}

export function PlanScreen() {
    const { network, isOwner } = useNetwork();
    const { canPurchase, getPlan } = usePlanService();
    const { planTier: currentTier, usage } = getPlan();
    const upgradeTiers = isOwner && canPurchase ? PLAN_TIERS.slice(PLAN_TIERS.indexOf(currentTier) + 1) : [];
    const limitNames = isOwner ? Object.keys(LIMITS) : MEMBER_VISIBLE_LIMITS;

    return (
        <Screen header={<PageHeader title="Plan" subtitle={joinDetails(network.name, getPlanName(currentTier))} />}>
            <Card>
                <Column gap={spacing.card}>
                    {limitNames.map((limitName) => (
                        <UsageMeter key={limitName} limitName={limitName} usage={usage[limitName]} variant="subtitle">
                            <RemainingCount usage={usage[limitName]} />
                        </UsageMeter>
                    ))}
                </Column>
            </Card>
            <Note icon={Info}>
                {isOwner
                    ? 'You and open invites count as members. A gateway counts as a site, not as a device.'
                    : 'Only the owner of this network can change its plan.'}
            </Note>
            <SectionHeader title="Compare plans" />
            {isOwner && !canPurchase && (
                <Banner
                    icon={Store}
                    color={colors.statusInfo}
                    isTinted
                    title="Purchases aren’t available yet"
                    message="To change your plan, ask whoever runs your Ingle service."
                />
            )}
            {PLAN_TIERS.map((planTier) => (
                <PlanCard key={planTier} planTier={planTier} isCurrent={planTier === currentTier}>
                    {upgradeTiers.includes(planTier) && <UpgradeButton planTier={planTier} />}
                </PlanCard>
            ))}
            <Note isCentered>Each network has its own plan. Moving to a smaller one removes nothing.</Note>
        </Screen>
    );
}
