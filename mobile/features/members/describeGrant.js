import { capitalizeFirst, formatCount, formatList, joinDetails } from '../../utils/formatText';
import { formatLocalDate, formatWallTime, formatWeekdays } from '../../utils/formatTime';
import { getLastAccessDate } from './accessDates';
import { getAccessLevel, selectGrantedItems } from './accessLevels';

// `home` is the result of `useGrantContext`: `{ zones, resources, timeZone, nowMs }`.

const MAX_LISTED_NAMES = 3;

function countItems({ accessMode }, items) {
    return formatCount(items.length, accessMode === 'zones' ? 'zone' : 'device');
}

/** Without a snapshot from the gateway, resources have only their `id`, and the grant must not read as empty. */
function listGrantedItems(grant, home) {
    const hasUnknownNames = grant.accessMode === 'resources' && home.resources.length === 0;
    return hasUnknownNames ? grant.resourceIds.map((id) => ({ id })) : selectGrantedItems(grant, home);
}

/** Returns the names of the items at `level`, their count where they are many or unnamed, or '' for none. */
function listItemsAtLevel(grant, home, level) {
    const items = listGrantedItems(grant, home).filter(({ id }) => getAccessLevel(grant, id) === level);
    const names = items.map(({ name }) => name);
    return names.length > MAX_LISTED_NAMES || names.includes(undefined) ? countItems(grant, items) : formatList(names);
}

/** Returns "Everything", "Front door", "2 zones" or "Nothing shared". */
export function describeGrantScope(grant, home) {
    if (grant.accessMode === 'all') {
        return 'Everything';
    }
    const items = listGrantedItems(grant, home);
    if (items.length === 1 && items[0].name) {
        return items[0].name;
    }
    return items.length === 0 ? 'Nothing shared' : countItems(grant, items);
}

export function describeGrantRights({ canControl, viewOnlyIds }) {
    if (!canControl) {
        return 'View only';
    }
    return viewOnlyIds.length > 0 ? 'Can control some' : 'Can control';
}

export function describeAccessHours({ accessWindow }) {
    if (!accessWindow) {
        return 'Any time';
    }
    const { days, startTime, endTime } = accessWindow;
    return capitalizeFirst(`${formatWeekdays(days)} ${formatWallTime(startTime)}–${formatWallTime(endTime)}`.trim());
}

export function describeAccessEnd({ accessExpiresAt }, { timeZone, nowMs }) {
    if (accessExpiresAt === null) {
        return 'No end date';
    }
    const lastDate = formatLocalDate(getLastAccessDate(accessExpiresAt, timeZone));
    return accessExpiresAt <= nowMs ? `Ended ${lastDate}` : `Until ${lastDate}`;
}

/** Returns the grant's hours and end date, or '' where it has neither. */
export function describeGrantTimes(grant, home) {
    return joinDetails(
        grant.accessWindow && describeAccessHours(grant),
        grant.accessExpiresAt !== null && describeAccessEnd(grant, home),
    );
}

/** Returns a sentence such as "Can control Front door and view Thermostat." */
export function summarizeGrant(grant, home) {
    const viewedNames = listItemsAtLevel(grant, home, 'view');
    if (grant.accessMode === 'all') {
        const exception = viewedNames && ` except ${viewedNames}`;
        return grant.canControl ? `Can control everything${exception}.` : 'Can view everything and control nothing.';
    }
    const controlledNames = listItemsAtLevel(grant, home, 'control');
    const clauses = [controlledNames && `control ${controlledNames}`, viewedNames && `view ${viewedNames}`];
    return clauses.some(Boolean) ? `Can ${formatList(clauses.filter(Boolean))}.` : 'Can’t see anything yet.';
}
