import { getValue } from '@ingle/domain/resources';
import { hasLowBattery } from '@ingle/domain/zoneHealth';
import { Button } from '../../../components/Button';
import { BatteryFull, BatteryLow, BatteryMedium, PlugZap } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { colors } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { describeReading } from '../describeStatus';
import { SensorCard } from './SensorCard';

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

/** Opens the chart of the battery level, if the device reports one and the viewer's grant includes history. */
export function BatteryRow({ resource }) {
    const { hasFullAccess } = useNetwork();
    const chartSheet = useSheet();
    const levelText = describeReading(resource, { capability: 'battery' });
    const hasChart = hasFullAccess && levelText !== undefined;

    return (
        <>
            <ListRow
                {...getRowContent(resource)}
                detail={<Text variant="value">{levelText}</Text>}
                hasChevron={hasChart}
                onPress={hasChart ? chartSheet.open : undefined}
            />
            <Sheet {...chartSheet.sheetProps} title="Battery" subtitle={resource.name}>
                <SensorCard
                    resource={resource}
                    measurement={{ capability: 'battery', label: 'Charge left', text: levelText }}
                    initialPeriod="month"
                />
                <Button label="Close" variant="secondary" onPress={chartSheet.close} />
            </Sheet>
        </>
    );
}
