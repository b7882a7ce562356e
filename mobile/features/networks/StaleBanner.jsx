import { router } from 'expo-router';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { CloudOff, LogIn } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatTime';

/** Says that what the app shows from Firestore is a saved copy, which cannot be edited. */
export function StaleBanner() {
    const { store, connectivity } = useAccount();
    const syncedAt = useStore(store, (state) => state.syncedAt);
    const { isStale, isSignInRequired } = useCloudStatus();
    const nowMs = useNow();

    if (isSignInRequired) {
        return (
            <Banner
                icon={LogIn}
                color={colors.statusWarning}
                title="Sign in again"
                message="Changes and remote control are paused until you do."
                actionLabel="Sign in"
                onAction={() => router.push('/sign-in')}
            />
        );
    }
    if (!isStale) {
        return null;
    }
    const age = syncedAt ? ` Last updated ${formatDayAndTime(syncedAt, nowMs)}.` : '';
    return (
        <Banner
            icon={CloudOff}
            color={colors.statusWarning}
            title="No internet"
            message={`Devices work at home, but editing is paused.${age}`}
            actionLabel="Retry"
            onAction={connectivity.refresh}
        />
    );
}
