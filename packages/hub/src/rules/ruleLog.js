import { createPage } from '../storage/rowOrder.js';

const LOG_NAME = 'rule';

// The prefix keeps a rule's rows apart from those of a resource with the same id.
const getSubjectId = (ruleId) => `rule:${ruleId}`;

/** The log of each rule. An entry is `{ at, sequence, type, reason, conditions, actions? }`. */
export function createRuleLog({ storage, sessions, clock }) {
    const revisionsByRuleId = new Map();

    return {
        /** Adds an entry and returns it with its `sequence`. Putting that again replaces it. */
        putEntry: (ruleId, entry) => storage.putLogEntry(LOG_NAME, getSubjectId(ruleId), entry),

        /** Tells the app, through the rule's status, to load the log again. */
        announceChange(ruleId) {
            revisionsByRuleId.set(ruleId, (revisionsByRuleId.get(ruleId) ?? 0) + 1);
            sessions.markChanged('ruleStatuses', ruleId);
        },

        getRevision: (ruleId) => revisionsByRuleId.get(ruleId) ?? 0,

        getPage({ ruleId, cursor, limit }) {
            const query = { logName: LOG_NAME, subjectId: getSubjectId(ruleId), cursor, limit: limit + 1 };
            return createPage(storage.queryLog(query), limit);
        },

        deleteLog(ruleId) {
            revisionsByRuleId.delete(ruleId);
            clock.startTimer(0, () => storage.deleteSubjectRows(getSubjectId(ruleId)));
        },
    };
}
