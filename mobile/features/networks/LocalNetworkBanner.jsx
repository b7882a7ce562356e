import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { WifiOff } from '../../components/icons';
import { colors } from '../../constants/theme';

const PERMISSION_NAME = Platform.select({ android: 'Nearby devices', default: 'Local Network' });

/** Says how to grant the local-network permission. `consequence` is what its absence means on this screen. */
export function LocalNetworkBanner({ consequence }) {
    return (
        <Banner
            isActionBelow
            icon={WifiOff}
            color={colors.statusWarning}
            title="Local network access is off"
            message={`${consequence} Turn on ${PERMISSION_NAME} for Ingle in your phone’s settings.`}
            actionLabel="Open settings"
            onAction={() => Linking.openSettings()}
        />
    );
}
