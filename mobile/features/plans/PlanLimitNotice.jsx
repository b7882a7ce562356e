import { PLAN_TIERS } from '@ingle/domain/plans';
import { router } from 'expo-router';
import { Banner } from '../../components/Banner';
import { colors } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { capitalizeFirst, formatCount } from '../../utils/formatText';
import { getPlanName, LIMITS } from './planLabels';
import { usePlanUsage } from './usePlanUsage';

/** The upgrade message. It shows only to the owner, and only while the limit `limitName` is reached. */
export function PlanLimitNotice({ limitName }) {
    const { network, isOwner, getPath } = useNetwork();
    const { limit, isReached } = usePlanUsage()[limitName];
    if (!isOwner || !isReached) {
        return null;
    }
    const { noun, icon } = LIMITS[limitName];
    const advice =
        network.planTier === PLAN_TIERS.at(-1) ? 'Remove one to add another.' : 'Upgrade the plan to add more.';

    return (
        <Banner
            icon={icon}
            color={colors.statusWarning}
            isTinted
            title={`${capitalizeFirst(noun)} limit reached`}
            message={`The ${getPlanName(network.planTier)} includes ${formatCount(limit, noun)}. ${advice}`}
            actionLabel="See plans"
            onAction={() => router.push(getPath('plan'))}
            isActionBelow
        />
    );
}
