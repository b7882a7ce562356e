import { SECOND_MS } from '../durations.js';

const PAUSE_DELAY_MS = 60 * SECOND_MS;
const RESUME_DELAY_MS = 30 * SECOND_MS;

/**
 * Returns `pause` (`{ contactId, closedAt }` or null) and when it can next change without a report.
 * `openContacts` is `[{ id, openedAt }]` for the linked contacts that are online and open.
 */
export function decideWindowPause(previousPause, openContacts, nowMs) {
    if (!previousPause) {
        const contact = openContacts.find(({ openedAt }) => openedAt + PAUSE_DELAY_MS <= nowMs);
        const pausesAt = Math.min(...openContacts.map(({ openedAt }) => openedAt + PAUSE_DELAY_MS));
        return contact
            ? { pause: { contactId: contact.id, closedAt: null }, nextChangeAt: Infinity }
            : { pause: null, nextChangeAt: pausesAt };
    }
    if (openContacts.length > 0) {
        return { pause: { contactId: openContacts[0].id, closedAt: null }, nextChangeAt: Infinity };
    }
    const closedAt = Math.min(previousPause.closedAt ?? nowMs, nowMs);
    return nowMs < closedAt + RESUME_DELAY_MS
        ? { pause: { ...previousPause, closedAt }, nextChangeAt: closedAt + RESUME_DELAY_MS }
        : { pause: null, nextChangeAt: Infinity };
}
