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

/** Returns `{ icon, color, gradient, isActive }` for a resource in its current state. */
export function getStateAppearance(resource) {
    const appearance = { ...getResourceAppearance(resource), gradient: gradients.brand, isActive: false };
    if (hasActiveAlarm(resource) || getValue(resource, 'lock', 'jammed')) {
        return { ...appearance, color: colors.statusAlert, gradient: gradients.alert, isActive: true };
    }
    if (isActive(resource)) {
        return { ...appearance, ...ACTIVE_APPEARANCES_BY_CATEGORY[resource.category], isActive: true };
    }
    return getPowerCapability(resource) ? { ...appearance, color: colors.secondaryText } : appearance;
}
