import { MINUTE_MS } from '@ingle/domain/durations';
import isEqual from 'fast-deep-equal';

const CONFIGURATIONS = 'thermostats';
const STATES = 'thermostatStates';
const STATE_INTERVAL_MS = 5 * MINUTE_MS;

/** A record is two documents: its state is stored often, its much larger configuration only when it changes. */
function splitRecord({ type, settings, requestedState, ...state }) {
    return { configuration: { id: state.id, type, settings, requestedState }, state };
}

export function loadRecords(storage) {
    const statesById = new Map(storage.listDocuments(STATES).map((state) => [state.id, state]));
    return storage
        .listDocuments(CONFIGURATIONS)
        .map((configuration) => ({ ...configuration, ...statesById.get(configuration.id) }));
}

export function deleteRecord(storage, id) {
    storage.deleteDocument(CONFIGURATIONS, id);
    storage.deleteDocument(STATES, id);
}

export function createRecordWriter({ clock, storage }, record) {
    let lastSaved = null;

    const saveState = () => storage.putDeferredDocument(STATES, splitRecord(record).state);

    return {
        saveState,

        saveRecord() {
            const { configuration, state } = splitRecord(record);
            storage.putDocument(CONFIGURATIONS, configuration);
            storage.putDocument(STATES, state);
        },

        /** Most evaluations only follow the room's temperature, which is not worth a write to the gateway's flash. */
        saveStateWhenDue({ reason, operatingState, target, writeStatus }) {
            const summary = { reason: reason.code, operatingState, target, writeStatus };
            const nowMs = clock.getMonotonicMs();
            if (!isEqual(summary, lastSaved?.summary) || nowMs - lastSaved.atMs >= STATE_INTERVAL_MS) {
                lastSaved = { summary, atMs: nowMs };
                saveState();
            }
        },
    };
}
