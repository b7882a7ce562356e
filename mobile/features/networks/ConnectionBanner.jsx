import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useCloudStatus } from '../../hooks/useCloudStatus';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { formatList } from '../../utils/formatText';
import { IncompleteBanner } from './IncompleteBanner';
import { LocalNetworkBanner } from './LocalNetworkBanner';
import { OfflineBanner } from './OfflineBanner';
import { StaleBanner } from './StaleBanner';

/** Explains what is wrong, if anything, with the connection to one hub or, without `hubId`, to any of them. */
export function ConnectionBanner({ hubId }) {
    const { network } = useNetwork();
    const { hubs } = useHubs();
    const { isSignInRequired } = useCloudStatus();
    const isPermissionDenied = useStore(useAccount().connectivity.store, (state) => state.isPermissionDenied);

    const shownHubs = hubs.filter(({ id }) => !hubId || id === hubId);
    const offlineHubs = shownHubs.filter(({ link }) => link.state === 'offline');
    const siteNames = offlineHubs.map(({ siteName }) => siteName);
    const offlineName = offlineHubs.length === hubs.length ? network.name : formatList(siteNames, 'and');

    return (
        <>
            {offlineHubs.length > 0 && <OfflineBanner hub={offlineHubs[0]} name={offlineName} />}
            {(offlineHubs.length === 0 || isSignInRequired) && <StaleBanner />}
            <IncompleteBanner />
            {isPermissionDenied && shownHubs.some(({ kind }) => kind === 'gateway') && (
                <LocalNetworkBanner consequence="Ingle can reach your home only over the internet." />
            )}
        </>
    );
}
