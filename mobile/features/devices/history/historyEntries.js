import { getAttributeDefinition, WHITE_HEX } from '@ingle/domain/capabilities';
import { SECOND_MS } from '@ingle/domain/durations';
import { Wifi, WifiOff } from '../../../components/icons';
import { colors } from '../../../constants/theme';
import { capitalizeFirst } from '../../../utils/formatText';
import { formatRelativeDay } from '../../../utils/formatTime';
import { describeCause, getCauseIcon } from '../describeCause';
import { describeChange } from '../describeValue';
import { SENSOR_ICONS } from '../resourceAppearance';
import { getStateAppearance } from '../stateAppearance';

const CAUSE_ICON_CAPABILITIES = ['onOff', 'level', 'colour', 'fan', 'thermostat'];

function getEntryAppearance({ capability, attribute, value, cause }, resource) {
    if (capability === 'availability') {
        return value ? { icon: Wifi, color: colors.statusGood } : { icon: WifiOff, color: colors.statusAlert };
    }
    if (CAUSE_ICON_CAPABILITIES.includes(capability)) {
        return { icon: getCauseIcon(cause), color: colors.accentText };
    }
    const { icon, color } = getStateAppearance({ ...resource, state: { [capability]: { [attribute]: value } } });
    return { icon: SENSOR_ICONS[capability] ?? icon, color };
}

/** Only the device itself can change a read-only attribute, so such an entry names no cause. */
function describeEntryCause({ capability, attribute, cause }, userId) {
    if (!getAttributeDefinition(capability, attribute)?.isWritable) {
        return undefined;
    }
    return capability === 'lock' && cause.type === 'device' ? 'At the door' : describeCause(cause, userId);
}

/** Returns `{ icon, color, title, subtitle }` for a `getHistory` entry. */
export function describeHistoryEntry(entry, { resource, userId, temperatureUnit }) {
    return {
        ...getEntryAppearance(entry, resource),
        title: describeChange(entry, { resource, temperatureUnit }),
        subtitle: describeEntryCause(entry, userId),
    };
}

/** Returns `{ entry, dayTitle, isFirst, isLast }` for each entry, where the flags refer to the entry's day. */
export function groupEntriesByDay(entries, nowMs) {
    const dayTitles = entries.map(({ at }) => capitalizeFirst(formatRelativeDay(at, nowMs)));
    return entries.map((entry, index) => ({
        entry,
        dayTitle: dayTitles[index],
        isFirst: dayTitles[index] !== dayTitles[index - 1],
        isLast: dayTitles[index] !== dayTitles[index + 1],
    }));
}

/** A light reports a shade of white both as a colour temperature and as WHITE_HEX. One entry is enough. */
export function removeRedundantEntries(entries) {
    const hasTemperatureEntry = ({ at }) =>
        entries.some((entry) => entry.attribute === 'temperatureK' && Math.abs(entry.at - at) < SECOND_MS);
    return entries.filter((entry) => entry.value !== WHITE_HEX || !hasTemperatureEntry(entry));
}

export function getEntryKey({ at, sequence }) {
    return `${at}-${sequence}`;
}
