import { MINUTE_MS } from '@ingle/domain/durations';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const EMPTY_RECORD = { id: null, triggerKey: null, state: null, lastFiredAt: null, savedAt: null };

/**
 * Stores what each rule keeps across restarts: `lastFiredAt`, and while it is active the engine's `state` with the
 * `triggerKey` that it belongs to.
 */
export function createRuleRecords({ storage, clock }) {
    const recordsById = new Map(storage.listDocuments('ruleRecords').map((record) => [record.id, record]));
    const [lastHeartbeat] = storage.listDocuments('ruleHeartbeat');

    function saveHeartbeat() {
        storage.putDeferredDocument('ruleHeartbeat', { id: 'heartbeat', at: clock.getWallTimeMs() });
    }

    function scheduleHeartbeat(isNeeded) {
        clock.startTimer(HEARTBEAT_INTERVAL_MS, () => {
            scheduleHeartbeat(isNeeded);
            if (isNeeded()) {
                saveHeartbeat();
            }
        });
    }

    return {
        getRecord: (ruleId) => recordsById.get(ruleId) ?? EMPTY_RECORD,
        listRuleIds: () => [...recordsById.keys()],

        /** Returns the last time at which the previous run of the hub is known to have watched a rule. */
        getStoppedAtMs: (ruleId) => Math.max(lastHeartbeat?.at ?? 0, recordsById.get(ruleId).savedAt),

        updateRecord(id, changes) {
            const record = { ...(recordsById.get(id) ?? EMPTY_RECORD), ...changes, id, savedAt: clock.getWallTimeMs() };
            recordsById.set(id, record);
            storage.putDocument('ruleRecords', record);
        },

        deleteRecord(ruleId) {
            recordsById.delete(ruleId);
            storage.deleteDocument('ruleRecords', ruleId);
        },

        saveHeartbeat,

        /** Saves the time once a minute while `isNeeded()`, so that the length of the outage after a crash is known. */
        scheduleHeartbeat,
    };
}
