import { NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { CloudOff, Smartphone } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useLink } from '../../hooks/useLink';
import { useNow } from '../../hooks/useNow';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDayAndTime } from '../../utils/formatTime';

// Android makes mobile data the default route when Wi-Fi has no internet, and then reports only the former.
const MOBILE_DATA_HINT = 'At home with the internet down? Turn off mobile data to stay on Wi-Fi.';

/** Says that `hub`, which users know as `name`, cannot be reached, and how old its state is. */
export function OfflineBanner({ hub, name }) {
    const { errorCode, lastSeenAt, retry } = useLink(hub.id);
    const networkType = useStore(useAccount().connectivity.store, (state) => state.networkType);
    const nowMs = useNow();

    if (errorCode === 'HUB_ON_OTHER_PHONE') {
        return (
            <Banner
                icon={Smartphone}
                title={`Devices are on ${hub.phoneName}`}
                message={getErrorMessage({ errorCode })}
            />
        );
    }
    const summary = lastSeenAt
        ? `Showing how it was ${formatDayAndTime(lastSeenAt, nowMs)}`
        : 'Check that the gateway is on and connected';
    const mayBypassWifi = Platform.OS === 'android' && networkType === NetworkStateType.CELLULAR;
    const advice = mayBypassWifi ? `${summary}. ${MOBILE_DATA_HINT}` : summary;
    return (
        <Banner
            icon={CloudOff}
            color={colors.statusWarning}
            title={`Can’t reach ${name}`}
            message={errorCode ? getErrorMessage({ errorCode }) : advice}
            actionLabel={hub.kind === 'gateway' ? 'Retry' : undefined}
            onAction={retry}
        />
    );
}
