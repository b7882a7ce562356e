import { Banner } from '../../components/Banner';
import { Ban, CloudAlert } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useHubItems } from '../../hooks/useHubItems';
import { showErrorToast } from '../../utils/toast';
import { getMemberSyncState } from './getMemberSyncState';
import { useMemberBlocking } from './useMemberBlocking';

// A gateway that is online receives a change within this time, and then needs no warning.
const WARNING_DELAY_MS = 3000;

/** Says when a gateway does not apply a member's saved access, because it lacks the change or blocks the member. */
export function MemberSyncBanner({ membership }) {
    const { outdatedHubIds, blockingHubIds } = getMemberSyncState(membership, useHubItems('memberStatuses'));
    const isOverdue = useDelayedFlag(outdatedHubIds.length > 0, WARNING_DELAY_MS);
    const setMemberBlocked = useMemberBlocking();

    return (
        <>
            {isOverdue && (
                <Banner
                    icon={CloudAlert}
                    color={colors.statusWarning}
                    isTinted
                    title="Your gateway hasn’t received this change yet"
                    message={`${membership.displayName} keeps their earlier access until it is back online. At home, you can block them now.`}
                    actionLabel={`Block ${membership.displayName}`}
                    onAction={() => setMemberBlocked(membership.id, outdatedHubIds, true).catch(showErrorToast)}
                    isActionBelow
                />
            )}
            {blockingHubIds.length > 0 && (
                <Banner
                    icon={Ban}
                    color={colors.statusAlert}
                    isTinted
                    title={`${membership.displayName} is blocked`}
                    message="Until your gateway receives a change to their access."
                    actionLabel="Unblock"
                    onAction={() => setMemberBlocked(membership.id, blockingHubIds, false).catch(showErrorToast)}
                />
            )}
        </>
    );
}
