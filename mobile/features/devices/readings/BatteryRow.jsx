import { getValue } from '@ingle/domain/resources';
import { hasLowBattery } from '@ingle/domain/zoneHealth';
import { BatteryFull, BatteryLow, BatteryMedium, PlugZap } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { describeReading } from '../describeStatus';

const MIN_FULL_ICON_PERCENT = 65;

function getRowContent(resource) {
    const percent = getValue(resource, 'battery');
    if (hasLowBattery(resource)) {
        return {
            icon: BatteryLow,
            color: colors.statusWarning,
            title: 'Battery low',
            subtitle: 'Replace or charge it soon',
        };
    }
    if (getValue(resource, 'battery', 'powerSource') === 'mains') {
        return {
            icon: PlugZap,
            color: colors.statusGood,
            title: 'On mains power',
            subtitle: percent !== undefined && 'With a backup battery',
        };
    }
    if (percent === undefined && getValue(resource, 'battery', 'isLow') === undefined) {
        return { icon: BatteryMedium, color: colors.mutedText, title: 'Battery', subtitle: 'No reading yet' };
    }
    return {
        icon: percent < MIN_FULL_ICON_PERCENT ? BatteryMedium : BatteryFull,
        color: colors.statusGood,
        title: 'Battery',
        subtitle: 'Enough charge',
    };
}

export function BatteryRow({ resource }) {
    return (
        <ListRow
            {...getRowContent(resource)}
            indicator={<Text variant="value">{describeReading(resource, { capability: 'battery' })}</Text>}
        />
    );
}
