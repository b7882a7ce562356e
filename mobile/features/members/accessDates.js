import { addLocalDays, getLocalTime, getStartOfLocalDay } from '@ingle/domain/localTime';

/** Returns the instant at which access ends when `lastDate` (`YYYY-MM-DD`) is its last day in `timeZone`. */
export function getAccessExpiry(lastDate, timeZone) {
    return getStartOfLocalDay(addLocalDays(lastDate, 1), timeZone);
}

export function getLastAccessDate(accessExpiresAt, timeZone) {
    return getLocalTime(accessExpiresAt - 1, timeZone).localDate;
}
