import { getValue } from '@ingle/domain/resources';
import { hasActiveAlarm } from '@ingle/domain/zoneHealth';
import { DoorOpen, LockOpen, ShieldCheck } from '../../components/icons';
import { colors, gradients } from '../../constants/theme';
import { getResourceAppearance } from './resourceAppearance';
import { getPowerCapability, isActive } from './resourceState';

const ACTIVE_APPEARANCES_BY_CATEGORY = {
    lock: { icon: LockOpen, color: colors.statusWarning, gradient: gradients.warning },
    door: { icon: DoorOpen, color: colors.statusWarning, gradient: gradients.warning },
    window: { color: colors.statusWarning, gradient: gradients.warning },
    keypad: { icon: ShieldCheck },
};

const FAULT_APPEARANCE = { color: colors.statusAlert, gradient: gradients.alert, isActive: true };

/** Returns `{ icon, color, gradient, isActive }` for a resource in its current state. */
export function getStateAppearance(resource) {
    const appearance = { ...getResourceAppearance(resource), gradient: gradients.brand, isActive: isActive(resource) };
    const activeAppearance = appearance.isActive && ACTIVE_APPEARANCES_BY_CATEGORY[resource.category];
    if (hasActiveAlarm(resource) || getValue(resource, 'lock', 'jammed')) {
        return { ...appearance, ...activeAppearance, ...FAULT_APPEARANCE };
    }
    if (appearance.isActive) {
        return { ...appearance, ...activeAppearance };
    }
    return getPowerCapability(resource) ? { ...appearance, color: colors.secondaryText } : appearance;
}
