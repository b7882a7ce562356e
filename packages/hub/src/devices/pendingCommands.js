import { HOUR_MS, SECOND_MS } from '@ingle/domain/durations';
import { getResourceAttribute } from '@ingle/domain/resources';

export const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;
const QUEUED_COMMAND_TIMEOUT_MS = 25 * HOUR_MS;
const ROUNDING_TOLERANCE = 1e-6;

function isSameAttribute(first, second) {
    return first.capability === second.capability && first.attribute === second.attribute;
}

function isConfirmation(command, report) {
    if (!isSameAttribute(command, report)) {
        return false;
    }
    if (typeof command.value === 'number') {
        const { step } = getResourceAttribute(report.resource, report.capability, report.attribute);
        return Math.abs(report.value - command.value) <= step / 2 + ROUNDING_TOLERANCE;
    }
    // A light reports the nearest colour in its gamut, so any colour report is the answer.
    return report.value === command.value || command.attribute === 'hex';
}

function isJam(command, report) {
    return command.capability === 'lock' && report.attribute === 'jammed' && report.value;
}

/** Tracks the commands that were sent to devices until a report, a failure or a timeout settles them. */
export function createPendingCommands({ clock }) {
    const commandsByResourceId = new Map();

    function listCommands(resourceId) {
        return commandsByResourceId.get(resourceId) ?? [];
    }

    function settleCommand(command, result) {
        const remainingCommands = listCommands(command.resourceId).filter((other) => other !== command);
        if (remainingCommands.length > 0) {
            commandsByResourceId.set(command.resourceId, remainingCommands);
        } else {
            commandsByResourceId.delete(command.resourceId);
        }
        command.cancelTimeout();
        command.onResult(result);
    }

    function restartTimeout(command, timeoutMs) {
        command.cancelTimeout?.();
        command.cancelTimeout = clock.startTimer(timeoutMs, () =>
            settleCommand(command, { status: 'unconfirmed', errorCode: 'COMMAND_TIMEOUT' }),
        );
    }

    /** Settles the commands that `report` answers, and returns the cause of the one that it confirms. */
    function settleByReport(report) {
        const commands = listCommands(report.resource.id);
        const confirmedIndex = commands.findIndex((command) => isConfirmation(command, report));
        commands.forEach((command, index) => {
            if (isConfirmation(command, report)) {
                settleCommand(command, { status: 'confirmed' });
            } else if (isJam(command, report)) {
                settleCommand(command, { status: 'failed', errorCode: 'LOCK_JAMMED' });
            } else if (index < confirmedIndex && isSameAttribute(command, report)) {
                settleCommand(command, { status: 'unconfirmed', errorCode: 'COMMAND_SUPERSEDED' });
            }
        });
        return commands[confirmedIndex]?.cause;
    }

    return {
        /** Starts tracking a command. Only the first call of `onResult` is its result. */
        trackCommand({ resourceId, capability, attribute, value }, cause, onResult) {
            const command = { resourceId, capability, attribute, value, cause, onResult, cancelTimeout: null };
            commandsByResourceId.set(resourceId, [...listCommands(resourceId), command]);
            restartTimeout(command, COMMAND_TIMEOUT_MS);
            return {
                settle: (result) => settleCommand(command, result),
                // It stays tracked, so that the report after the device wakes gets this command's cause.
                markQueued() {
                    restartTimeout(command, QUEUED_COMMAND_TIMEOUT_MS);
                    onResult({ status: 'queued' });
                },
            };
        },

        /** Settles the commands that `reports` answer, and returns their causes by resource id. */
        settleCommands(reports) {
            const causesByResourceId = new Map();
            for (const report of reports) {
                const cause = settleByReport(report);
                if (cause) {
                    causesByResourceId.set(report.resource.id, cause);
                }
            }
            return causesByResourceId;
        },

        settleAllCommands(result) {
            [...commandsByResourceId.values()].flat().forEach((command) => settleCommand(command, result));
        },
    };
}
