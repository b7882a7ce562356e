import { listOutputIds, OUTPUT_SETTING_NAMES } from '@ingle/domain/climate/settings';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { getValue } from '@ingle/domain/resources';
import { COMMAND_TIMEOUT_MS } from '../devices/pendingCommands.js';

const DEVICE_TIMEOUT_SECONDS = 30 * 60;
const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;
const STORED_START_COUNT = 6;
const OUTPUT_SETTINGS = Object.entries(OUTPUT_SETTING_NAMES);

/**
 * Switches a virtual thermostat's outputs and tracks when each one changed. An output counts as on from the moment
 * that it is told to turn on until it reports off. One that the settings no longer list stays owned until then.
 *
 * Its times are uptime: they advance only while the hub runs. No clock change or restart can then shorten a minimum
 * off time, also on a gateway that has no real-time clock.
 */
export function createOutputDriver({ clock, commands, history, registry, storage }, thermostat, onOutputReleased) {
    const { record } = thermostat;
    record.outputs ??= { uptimeMs: 0, statesById: {} };
    const { statesById } = record.outputs;
    const uptimeOffsetMs = record.outputs.uptimeMs - clock.getMonotonicMs();
    const getUptimeMs = () => Math.floor(clock.getMonotonicMs() + uptimeOffsetMs);
    const lastCommandsById = new Map();
    let suspendedUntilMs = -Infinity;

    function createOutputState(resource) {
        const isOn = getValue(resource, 'onOff') === true;
        const series = { resourceId: resource.id, capability: 'onOff', attribute: 'on' };
        const changedAt = resource.changedAt.onOff ?? 0;
        const wasEverOn = isOn || history.getValueAt(series, changedAt) === true;
        const ageMs = wasEverOn ? Math.max(clock.getWallTimeMs() - changedAt, 0) : DAY_MS;
        return { isOn, isStopping: false, changedAt: getUptimeMs() - ageMs, startTimes: [] };
    }

    function getOutputState(resource) {
        statesById[resource.id] ??= createOutputState(resource);
        return statesById[resource.id];
    }

    function recordSwitch(resource, isOn) {
        const state = getOutputState(resource);
        if (isOn) {
            // The confirmation of a start replaces the time at which it was commanded.
            const earlierTimes = state.isOn ? state.startTimes.slice(0, -1) : state.startTimes;
            state.startTimes = [...earlierTimes, getUptimeMs()].slice(-STORED_START_COUNT);
        }
        Object.assign(state, { isOn, isStopping: isOn && state.isStopping, changedAt: getUptimeMs() });
    }

    function listOutputs() {
        return OUTPUT_SETTINGS.filter(([, settingName]) => record.settings[settingName]).map(([role, settingName]) => ({
            role,
            resource: registry.getResource(record.settings[settingName]),
        }));
    }

    const listOwnedIds = () => [...new Set([...listOutputIds(record.settings), ...Object.keys(statesById)])];
    const listOwnedResources = () => listOwnedIds().map(registry.getResource);
    const listRunningOutputs = () => listOwnedResources().filter((resource) => getOutputState(resource).isOn);

    /** Forgets each output that the settings no longer list, once it is off or removed. Returns the others. */
    function releaseUnlistedOutputs() {
        const listedIds = listOutputIds(record.settings);
        const unlistedIds = Object.keys(statesById).filter((id) => !listedIds.includes(id));
        const isReleasable = (id) => !statesById[id].isOn || !registry.getResource(id);
        for (const id of unlistedIds.filter(isReleasable)) {
            delete statesById[id];
            lastCommandsById.delete(id);
            onOutputReleased();
        }
        return unlistedIds.filter((id) => statesById[id]).map(registry.getResource);
    }

    function isFaulty(resource) {
        return !resource.online || lastCommandsById.get(resource.id)?.hasFailed === true;
    }

    /** Commits that an output is about to switch, because it may do so even if the hub crashes or hears no answer. */
    function storeIntent(resource, isOn) {
        const state = getOutputState(resource);
        if (isOn === state.isOn || state.isStopping) {
            return;
        }
        if (isOn) {
            recordSwitch(resource, true);
        } else {
            state.isStopping = true;
        }
        thermostat.saveState();
        storage.commit();
    }

    async function switchOutput(resource, isOn) {
        const previousCommand = lastCommandsById.get(resource.id);
        const command = { isOn, sentAtMs: getUptimeMs(), isAnswered: false, hasFailed: previousCommand?.hasFailed };
        lastCommandsById.set(resource.id, command);
        storeIntent(resource, isOn);
        const options =
            isOn && resource.constraints.onOff.on.supportsTimeout ? { timeoutSeconds: DEVICE_TIMEOUT_SECONDS } : {};
        const action = { resourceId: resource.id, capability: 'onOff', value: isOn };
        const { status } = await commands.sendToDevice(action, { type: 'thermostat', id: record.id }, options);
        if (status !== 'confirmed' && lastCommandsById.get(resource.id) === command) {
            command.hasFailed = true;
            thermostat.requestEvaluation();
        }
    }

    function getCommandDelayMs(resource, isOn) {
        const command = lastCommandsById.get(resource.id);
        const ageMs = command?.isOn === isOn ? getUptimeMs() - command.sentAtMs : Infinity;
        const isAsDesired = getValue(resource, 'onOff') === isOn && getOutputState(resource).isOn === isOn;
        if (!resource.online) {
            return Infinity;
        }
        if (command && !command.isAnswered) {
            return RETRY_DELAY_MS - ageMs;
        }
        if (!isAsDesired) {
            return 0;
        }
        return isOn && resource.constraints.onOff.on.supportsTimeout ? RENEWAL_INTERVAL_MS - ageMs : Infinity;
    }

    function driveOutput(resource, isOn) {
        if (getCommandDelayMs(resource, isOn) <= 0) {
            switchOutput(resource, isOn);
        }
        return getCommandDelayMs(resource, isOn);
    }

    return {
        listOwnedIds,
        listRunningOutputs,
        getResult: () => ({ status: 'confirmed' }),

        getFault() {
            const output = listOwnedResources().find(isFaulty);
            return output ? { outputName: output.name } : null;
        },

        /** Returns the outputs by role, as `decideThermostat` reads them, with their times on the wall clock. */
        readOutputs(nowMs) {
            const offsetMs = nowMs - getUptimeMs();
            const outputs = {};
            for (const { role, resource } of listOutputs()) {
                const { isOn, isStopping, changedAt, startTimes } = getOutputState(resource);
                outputs[role] = {
                    id: resource.id,
                    isOn,
                    isStopping,
                    isOnline: resource.online,
                    isRunning: resource.online && getValue(resource, 'onOff') === true,
                    isFaulty: isFaulty(resource),
                    changedAt: changedAt + offsetMs,
                    startTimes: startTimes.map((startMs) => startMs + offsetMs),
                };
            }
            return outputs;
        },

        /** Sends what is due, and returns the delay until it should be called again. */
        applyState({ outputs }) {
            record.outputs.uptimeMs = getUptimeMs();
            const suspensionMs = suspendedUntilMs - getUptimeMs();
            const delaysMs = [
                ...releaseUnlistedOutputs().map((resource) => driveOutput(resource, false)),
                ...listOutputs().map(({ role, resource }) => driveOutput(resource, outputs[role] && suspensionMs <= 0)),
                suspensionMs,
            ];
            return Math.min(...delaysMs.filter((delayMs) => delayMs > 0));
        },

        recordOutputReport({ resource, value, isChanged }) {
            const command = lastCommandsById.get(resource.id);
            if (command?.isOn === value) {
                // A relay that confirms off but ignores on is still faulty, until an on command succeeds.
                Object.assign(command, { isAnswered: true, hasFailed: command.hasFailed && !value && !isChanged });
            }
            // A repeated report of the old state can cross a command that is still on its way.
            const isCrossing = command?.isAnswered === false && getUptimeMs() - command.sentAtMs < COMMAND_TIMEOUT_MS;
            if (isChanged || (!isCrossing && value !== getOutputState(resource).isOn)) {
                recordSwitch(resource, value);
            }
        },

        /** Turns every output off and keeps it off for `durationMs`. Resolves when each has answered or timed out. */
        suspendOutputs(durationMs) {
            record.outputs.uptimeMs = getUptimeMs();
            suspendedUntilMs = getUptimeMs() + durationMs;
            return Promise.all(
                listRunningOutputs()
                    .reverse()
                    .map((resource) => switchOutput(resource, false)),
            );
        },
    };
}
