import { getValue, hasAttribute, hasCapability } from '@ingle/domain/resources';
import { BellRing, Gauge, Magnet, Radar, ShieldAlert } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { describeAttribute, describeValue } from '../describeValue';
import { BatteryRow } from './BatteryRow';

const STATUS_ATTRIBUTES = [
    { capability: 'alarm', attribute: 'active', icon: BellRing, activeColor: colors.statusAlert, isMainState: true },
    { capability: 'zone', attribute: 'triggered', icon: Magnet, activeColor: colors.statusWarning, isMainState: true },
    { capability: 'occupancy', attribute: 'occupied', icon: Radar, activeColor: colors.accentText, isMainState: true },
    { capability: 'zone', attribute: 'tampered', icon: ShieldAlert, activeColor: colors.statusAlert },
    { capability: 'meter', attribute: 'energyKwh', icon: Gauge },
];

/** Lists the battery and the states that neither a control nor the hero of `heroCapability` shows. */
export function StatusList({ resource, heroCapability }) {
    const rows = STATUS_ATTRIBUTES.filter(
        ({ capability, attribute, isMainState }) =>
            hasAttribute(resource, capability, attribute) && !(isMainState && capability === heroCapability),
    );

    return (
        <ListGroup>
            {rows.map(({ capability, attribute, icon, activeColor }) => {
                const reference = { capability, attribute, value: getValue(resource, capability, attribute) };
                return (
                    <ListRow
                        key={attribute}
                        icon={icon}
                        color={reference.value === true ? activeColor : colors.mutedText}
                        title={describeAttribute(reference, resource)}
                        subtitle={describeValue(reference, { resource })}
                    />
                );
            })}
            {hasCapability(resource, 'battery') && <BatteryRow resource={resource} />}
        </ListGroup>
    );
}
