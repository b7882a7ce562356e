import { Banner } from '../../components/Banner';
import { CloudOff } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useCloudStatus } from '../../hooks/useCloudStatus';

export function StaleSettingsBanner() {
    const { isStale, staleReason } = useCloudStatus();
    return isStale ? <Banner icon={CloudOff} color={colors.statusWarning} title={staleReason} /> : null;
}
