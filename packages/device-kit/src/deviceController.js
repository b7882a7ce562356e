import { validateValue } from '@ingle/domain/capabilities';
import { IngleError } from '@ingle/domain/errors';
import { REQUEST_DEADLINE_MS } from '@ingle/protocol/limits';
import { createDeviceState } from './deviceState.js';
import { createRelayTimeouts } from './relayTimeouts.js';

const RELAY_PATH = 'onOff.on';

/** Runs a maker's command handlers and keeps the state that they change. `onReports` receives every report. */
export function createDeviceController({ attributes, logger, onReports }) {
    const state = createDeviceState(attributes, handleReports);
    const relayTimeouts = createRelayTimeouts((key) => runHandler(key, RELAY_PATH, false));
    const lastCommandsByEntry = new Map();

    function handleReports(reports) {
        for (const { key, capability, value } of reports) {
            if (capability === 'onOff' && !value) {
                relayTimeouts.cancelTimeout(key);
            }
        }
        onReports(reports);
    }

    async function runHandler(key, path, value) {
        try {
            await state.requireAttribute(key, path).handleCommand(value);
        } catch (error) {
            logger.error({ err: error, key, path }, 'Command handler failed');
            throw new IngleError('DEVICE_REFUSED', `handler of ${key}.${path} failed for value=${value}`);
        }
        state.reportValues(key, { [path]: value });
    }

    async function applyCommand({ key, value, timeoutSeconds }, path) {
        if (path === RELAY_PATH && value && timeoutSeconds) {
            // The first timeout covers a handler that switches the relay on and then hangs or throws.
            relayTimeouts.startTimeout(key, timeoutSeconds);
            await runHandler(key, path, value);
            relayTimeouts.startTimeout(key, timeoutSeconds);
            return;
        }
        await runHandler(key, path, value);
        if (path === RELAY_PATH) {
            relayTimeouts.cancelTimeout(key);
        }
    }

    async function applyCommandAfter(previousCommand, command, path) {
        const deadlineMs = performance.now() + REQUEST_DEADLINE_MS;
        await Promise.allSettled([previousCommand]);
        if (performance.now() > deadlineMs) {
            const message = `${command.key}.${path} was busy for over ${REQUEST_DEADLINE_MS} ms`;
            throw new IngleError('DEADLINE_EXCEEDED', message);
        }
        await applyCommand(command, path);
    }

    /** The commands for one attribute run one at a time, so a slow "on" cannot finish after a later "off". */
    async function executeCommand(command) {
        const { key, capability, attribute, value } = command;
        const path = `${capability}.${attribute}`;
        const entry = state.requireAttribute(key, path);
        if (!entry.handleCommand) {
            throw new IngleError('READ_ONLY_ATTRIBUTE', `${key}.${path} has no handleCommand`);
        }
        validateValue({ ...entry.definition, ...entry.constraints }, attribute, value);

        const previousCommand = lastCommandsByEntry.get(entry);
        const completion = previousCommand
            ? applyCommandAfter(previousCommand, command, path)
            : applyCommand(command, path);
        lastCommandsByEntry.set(entry, completion);
        try {
            await completion;
        } finally {
            if (lastCommandsByEntry.get(entry) === completion) {
                lastCommandsByEntry.delete(entry);
            }
        }
    }

    async function stopController() {
        await relayTimeouts.expireTimeouts();
        // A command that is still running can start another timeout.
        await Promise.allSettled(lastCommandsByEntry.values());
        await relayTimeouts.expireTimeouts();
    }

    const { getValue, reportValues, listCurrentReports } = state;
    return { getValue, reportValues, listCurrentReports, executeCommand, stop: stopController };
}
