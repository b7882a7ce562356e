import { Chip } from '../../components/Chip';
import { BatteryLow } from '../../components/icons';
import { colors } from '../../constants/theme';
import { capitalizeFirst } from '../../utils/formatText';
import { describeLowBatteryLevel } from './describeStatus';

export function LowBatteryChip({ resource, isCompact }) {
    const level = describeLowBatteryLevel(resource);
    return (
        <Chip
            icon={BatteryLow}
            label={isCompact ? capitalizeFirst(level) : `Battery ${level}`}
            color={colors.statusWarning}
        />
    );
}
