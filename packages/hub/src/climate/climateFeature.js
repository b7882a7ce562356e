import { getResourceAccess } from '@ingle/domain/access';
import { STARTUP_GRACE_MS } from './alertTracker.js';
import { executeThermostatCommand, handleDeviceReport } from './changes.js';
import { createControlRequests } from './controlRequests.js';
import { createDeviceRecord, handleResourceRemoved, prepareDeviceRemoval } from './deviceLifecycle.js';
import { findField } from './fields.js';
import { createHistoryRequests } from './historyRequests.js';
import { createOutputInUseError, createSetupRequests } from './setupRequests.js';
import { createThermostatIndex } from './thermostatIndex.js';
import { getConfigurationItem, getThermostatItem } from './thermostatItem.js';

/** Runs every device thermostat and virtual thermostat of the hub. See docs/thermostats.md. */
export function createClimateFeature(context) {
    const { commands, devices, events, registry, replica } = context;
    const index = createThermostatIndex(context);
    let isStarted = false;

    function trackDevice(device) {
        for (const entry of device.resources.filter(({ constraints }) => constraints.thermostat)) {
            if (index.getThermostat(entry.id)) {
                index.getThermostat(entry.id).reloadTraits();
            } else if (device.kind !== 'virtual') {
                const thermostat = index.addThermostat(createDeviceRecord(entry));
                if (isStarted) {
                    thermostat.start();
                }
            }
        }
    }

    /** Add-ons never learn names, and a member learns only those within their grant. */
    function getVisibleName(resource, { type, id }) {
        const isHidden =
            type === 'member'
                ? getResourceAccess(replica.getDocument('memberships', id), resource) === 'none'
                : type === 'addOn';
        return isHidden ? undefined : resource.name;
    }

    function interceptCommand(command, cause) {
        const owner = index.getOutputOwner(command.resourceId);
        // A level also switches a dimmer on and off.
        if (owner && ['onOff', 'level'].includes(command.capability)) {
            throw createOutputInUseError(command.resourceId, getVisibleName(owner.resource, cause));
        }
        const thermostat = index.getThermostat(command.resourceId);
        const field = thermostat && findField(command);
        return field ? executeThermostatCommand(thermostat, field, command.value, cause) : undefined;
    }

    function interceptReport(report) {
        const thermostat = index.getThermostat(report.resource.id);
        const field = thermostat && findField(report);
        if (field && field !== 'preset') {
            handleDeviceReport(thermostat, field, report.value);
        }
        return field !== undefined;
    }

    function handleUpdate({ values, availability }) {
        for (const change of values) {
            for (const thermostat of index.listWatchers(change.resource.id)) {
                const isOutputReport =
                    change.capability === 'onOff' && index.getOutputOwner(change.resource.id) === thermostat;
                if (isOutputReport) {
                    thermostat.equipment.recordOutputReport(change);
                }
                if (
                    isOutputReport ||
                    change.isChanged ||
                    thermostat.readingsCollector.recordRepeatedReport(change.resource)
                ) {
                    thermostat.requestEvaluation();
                }
            }
        }
        availability.forEach(({ id }) => index.notifyWatchers(id));
    }

    function handleTimeChange() {
        index.listThermostats().forEach((thermostat) => thermostat.handleTimeChange());
    }

    function createCollection(getItem) {
        return {
            listIds: () => index.listThermostats().map(({ record }) => record.id),
            getItem: (id, viewer) => getItem(context, index.getThermostat(id), viewer),
        };
    }

    registry.listDevices().forEach(trackDevice);
    commands.addInterceptor(interceptCommand);
    registry.addReportInterceptor(interceptReport);
    devices.addRemovalHook((device, options) => prepareDeviceRemoval(index, device, options));
    events.on('stateChanged', handleUpdate);
    events.on('deviceSaved', trackDevice);
    events.on('resourceRemoved', (resource) => handleResourceRemoved(index, resource));
    events.on('clockStepped', handleTimeChange);
    events.on('settingsChanged', handleTimeChange);

    return {
        start() {
            isStarted = true;
            index.listThermostats().forEach((thermostat) => thermostat.start(STARTUP_GRACE_MS));
        },
        async stop() {
            await Promise.all(index.listThermostats().map(({ equipment }) => equipment.suspendOutputs?.(Infinity)));
            for (const thermostat of index.listThermostats()) {
                thermostat.stop();
                thermostat.saveRecord();
            }
        },
        collections: {
            thermostats: createCollection(getThermostatItem),
            thermostatConfigurations: createCollection(getConfigurationItem),
        },
        requestHandlers: {
            ...createControlRequests(index),
            ...createSetupRequests(context, index),
            ...createHistoryRequests(context, index),
        },
    };
}
