import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Hourglass } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useNetworkSession } from '../../hooks/useNetworkSession';
import { hasCollections } from '../../services/networks/documentSources';

/** Says that the network has opened without one of its collections, although Firestore is reachable. */
export function IncompleteBanner() {
    const isComplete = useStore(useNetworkSession().store, hasCollections);
    const { isStale } = useCloudStatus();

    if (isComplete || isStale) {
        return null;
    }
    return (
        <Banner
            icon={Hourglass}
            color={colors.statusWarning}
            title="Still loading"
            message="Devices work, but parts of this network may be missing for now."
        />
    );
}
