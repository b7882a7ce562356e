import { hasCapability } from '@ingle/domain/resources';
import { Check, DoorOpen, Lightbulb, Lock, LockOpen, Zap } from '../../components/icons';
import { colors } from '../../constants/theme';
import { formatPower } from '../../utils/formatNumber';
import { isLight } from '../devices/resourceState';
import { getResourceTotals, isOpening } from './resourceTotals';
import { hasProblem } from './zoneProblems';

function getLocksChip({ lockCount, lockedCount, unlockedCount }) {
    if (unlockedCount > 0) {
        return {
            icon: LockOpen,
            label: lockCount === 1 ? 'Unlocked' : `${unlockedCount} unlocked`,
            color: colors.statusWarning,
        };
    }
    if (lockedCount < lockCount) {
        return { label: 'Check lock', color: colors.statusWarning };
    }
    return lockCount > 0 && { label: 'Locked', color: colors.coolAccent };
}

function getLightsChip({ lightCount, lightOnCount }) {
    if (lightOnCount > 0) {
        return { label: `${lightOnCount} on`, color: colors.lightingAccent };
    }
    return lightCount > 0 && { label: 'All off', color: colors.secondaryText };
}

/** Resources across zones, by route name. `getChip(totals)` is falsy when the home shows no chip for the group. */
export const RESOURCE_GROUPS = [
    {
        name: 'locks',
        title: 'Locks',
        icon: Lock,
        emptyTitle: 'No locks',
        includes: (resource) => hasCapability(resource, 'lock'),
        getChip: getLocksChip,
    },
    {
        name: 'lights',
        title: 'Lights',
        icon: Lightbulb,
        emptyTitle: 'No lights',
        includes: isLight,
        getChip: getLightsChip,
    },
    {
        name: 'power',
        title: 'Power',
        icon: Zap,
        emptyTitle: 'Nothing measures power',
        includes: (resource) => hasCapability(resource, 'meter'),
        getChip: ({ powerW }) => powerW !== null && { label: formatPower(powerW), color: colors.accentText },
    },
    {
        name: 'openings',
        title: 'Doors and windows',
        icon: DoorOpen,
        emptyTitle: 'No door or window sensors',
        includes: isOpening,
        getChip: ({ openCount }) => openCount > 0 && { label: `${openCount} open`, color: colors.statusWarning },
    },
    {
        name: 'problems',
        title: 'Needs attention',
        icon: Check,
        emptyTitle: 'All is well',
        includes: hasProblem,
        getChip: () => false,
    },
];

/** Returns `[{ name, title, icon, label, color }]` for the home's summary chips. */
export function listSummaryChips(resources) {
    const totals = getResourceTotals(resources);
    return RESOURCE_GROUPS.flatMap(({ name, title, icon, getChip }) => {
        const chip = getChip(totals);
        return chip ? { name, title, icon, ...chip } : [];
    });
}
