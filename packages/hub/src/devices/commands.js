import { isUnlockAction, validateAction } from '@ingle/domain/actions';
import { resolveAttribute } from '@ingle/domain/capabilities';
import { IngleError } from '@ingle/domain/errors';

/**
 * Sends commands to drivers. Both entry points dispatch before they return, and resolve, never reject, to
 * `{ status: 'confirmed' | 'queued' | 'failed' | 'unconfirmed', errorCode?, details? }`.
 */
export function createCommands({ registry, pendingCommands, drivers, logger }) {
    const interceptors = [];

    function getErrorResult(error) {
        if (error instanceof IngleError) {
            return { status: 'failed', errorCode: error.code, ...(error.details && { details: error.details }) };
        }
        // An unexpected error does not show whether the device received the command.
        logger.warn({ err: error }, 'Driver failed while sending a command');
        return { status: 'unconfirmed', errorCode: 'DRIVER_ERROR' };
    }

    function parseCommand(action) {
        const { resourceId, capability, value } = action;
        const resource = registry.getResource(resourceId);
        if (!resource) {
            throw new IngleError('NOT_FOUND', `resourceId=${resourceId} does not exist`);
        }
        validateAction(action, resource);
        return { resourceId, resource, capability, attribute: resolveAttribute(action), value };
    }

    function dispatchCommand(command, cause, options = {}) {
        const { resource, capability, attribute, value } = command;
        const device = registry.getDevice(resource.deviceId);
        const driver = drivers.get(device.kind);
        if (!driver) {
            throw new IngleError('DRIVER_UNAVAILABLE', `No driver is loaded for kind=${device.kind}`);
        }
        if (!resource.online) {
            throw new IngleError('DEVICE_OFFLINE', `deviceId=${device.id} is offline`);
        }
        if (device.isSleepy && isUnlockAction(command)) {
            throw new IngleError('DEVICE_ASLEEP', `deviceId=${device.id} sleeps, and an unlock is never queued`);
        }
        const sendCommand = async () => driver.sendCommand({ device, resource, capability, attribute, value, options });
        return new Promise((resolve) => {
            const pendingCommand = pendingCommands.trackCommand(command, cause, resolve);
            sendCommand().then(
                (outcome) => outcome === 'queued' && pendingCommand.markQueued(),
                (error) => pendingCommand.settle(getErrorResult(error)),
            );
        });
    }

    function routeCommand(command, cause) {
        for (const interceptCommand of interceptors) {
            const result = interceptCommand(command, cause);
            if (result !== undefined) {
                return result;
            }
        }
        return dispatchCommand(command, cause);
    }

    function createEntryPoint(handleCommand) {
        return async (action, cause, options) => {
            try {
                return await handleCommand(parseCommand(action), cause, options);
            } catch (error) {
                return getErrorResult(error);
            }
        };
    }

    return {
        /** `(action, cause)`: runs a command from a member, scene, rule or add-on. */
        executeCommand: createEntryPoint(routeCommand),

        /** `(action, cause, options)`: skips the interceptors, for the feature that controls the resource. */
        sendToDevice: createEntryPoint(dispatchCommand),

        /** `interceptCommand(command, cause)` takes over by returning a result or its promise, or by throwing. */
        addInterceptor: (interceptCommand) => interceptors.push(interceptCommand),
    };
}
