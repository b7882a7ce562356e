import { router } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { Clock, KeyRound } from '../../components/icons';
import { IngleMark } from '../../components/IngleMark';
import { useHubItems } from '../../hooks/useHubItems';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatTime';

function describeInactiveGrant({ reason, nextChangeAt }, membership, nowMs) {
    if (reason === 'clockUnconfirmed') {
        return {
            title: 'Your access is waiting',
            message: 'It depends on the time, and the gateway can’t check its clock until it is back online.',
        };
    }
    if (reason === 'outsideWindow' && nextChangeAt !== membership.accessExpiresAt) {
        return {
            title: 'Outside your hours',
            message: `Your access starts again ${formatDayAndTime(nextChangeAt, nowMs)}.`,
        };
    }
    return { title: 'Your access has ended', message: 'Ask the owner if you need it for longer.' };
}

/** Says why the viewer has no resources, and what to do next. */
export function EmptyHome() {
    const { isOwner, membership, editDisabledReason, getPath } = useNetwork();
    const { hasHub } = useLink();
    const inactiveGrant = useHubItems('hubStatus').find(({ grant }) => !grant.isActive)?.grant;
    const nowMs = useNow();

    if (inactiveGrant) {
        return <EmptyState icon={Clock} isInactive {...describeInactiveGrant(inactiveGrant, membership, nowMs)} />;
    }
    if (!isOwner) {
        return (
            <EmptyState
                icon={KeyRound}
                title="Nothing shared yet"
                message="Devices appear here when the owner shares them with you."
            />
        );
    }
    return (
        <EmptyState
            icon={IngleMark}
            title="Bring your home to life"
            message={
                hasHub
                    ? 'Add a light, a lock, a sensor or a thermostat.'
                    : 'Start with your gateway, or with a single device.'
            }
            actionLabel="Add your first device"
            disabledReason={editDisabledReason}
            onAction={() => router.push(getPath('add-device'))}
        />
    );
}
