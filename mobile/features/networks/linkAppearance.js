import { Globe, RefreshCw, Wifi, WifiOff } from '../../components/icons';
import { colors } from '../../constants/theme';

export const LINK_APPEARANCE = {
    connecting: { icon: RefreshCw, label: 'Connecting', color: colors.mutedText },
    local: { icon: Wifi, label: 'Local', color: colors.statusGood },
    remote: { icon: Globe, label: 'Remote', color: colors.statusInfo },
    offline: { icon: WifiOff, label: 'Offline', color: colors.mutedText },
};
