import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { ruleSchema } from '@ingle/domain/rules/ruleSchema';
import * as z from 'zod';
import { pageRequestSchema } from '../storage/rowOrder.js';
import { backtestRule } from './backtest.js';
import { createRuleEngine } from './engine/ruleEngine.js';
import { createRuleExecutor } from './ruleExecutor.js';
import { createRuleLoader } from './ruleLoader.js';
import { createRuleLog } from './ruleLog.js';
import { createRuleRecords } from './ruleRecords.js';
import { getRuleStatus } from './ruleStatus.js';
import { listUpcomingRuns } from './upcomingRuns.js';

function hasRunningDuration({ state, durationsMs }) {
    return state.conditions.some(({ trueSinceMs }, index) => trueSinceMs !== null && durationsMs[index] > 0);
}

/** Runs this hub's rules, and serves their status, log, upcoming runs and backtests. */
export function createRulesFeature(context) {
    const { registry, replica, settings, sessions, history, clock, events } = context;
    const getLocation = () => ({ timeZone: settings.getTimeZone(), coordinates: settings.getCoordinates() });
    const listRuleIds = () => replica.listDocuments('rules').map(({ id }) => id);
    const saveState = (ruleId) => records.updateRecord(ruleId, { state: engine.getActiveRule(ruleId).state });

    const records = createRuleRecords(context);
    const log = createRuleLog(context);
    const executor = createRuleExecutor(context, { records, log, saveState });
    const engine = createRuleEngine({
        clock,
        getLocation,
        getResource: registry.getResource,
        onOutcomes: executor.applyOutcomes,
        onStateChanged: saveState,
        onStatusChanged: (ruleId) => sessions.markChanged('ruleStatuses', ruleId),
    });
    const loader = createRuleLoader(context, { engine, records, log });

    function getStatusItem(id, viewer) {
        const definition = loader.getDefinition(id);
        if (!definition || !viewer.hasFullAccess) {
            return null;
        }
        return {
            id,
            lastFiredAt: records.getRecord(id).lastFiredAt,
            logRevision: log.getRevision(id),
            ...getRuleStatus({
                definition,
                activeRule: engine.getActiveRule(id),
                coordinates: settings.getCoordinates(),
            }),
        };
    }

    function runRule({ ruleId }) {
        const rule = loader.getDefinition(ruleId)?.rule;
        if (!rule) {
            throw new IngleError('NOT_FOUND', `ruleId=${ruleId} is not a valid rule of this hub`);
        }
        return executor.runRuleNow(rule);
    }

    function handleReplicaChange({ name, changedIds, removedIds }) {
        if (name === 'rules') {
            loader.loadRules([...changedIds, ...removedIds]);
        } else if (name === 'hubs') {
            loader.loadRules(listRuleIds());
        }
    }

    /** The engine must learn of a clock step before it evaluates anything at the new time. */
    function addListener(eventName, handleEvent) {
        events.on(eventName, (payload) => {
            clock.detectClockStep();
            handleEvent(payload);
        });
    }

    return {
        start() {
            clock.detectClockStep();
            events.on('clockStepped', ({ stepMs }) => {
                engine.handleClockStep(stepMs);
                records.saveHeartbeat();
            });
            addListener('stateChanged', engine.handleUpdate);
            addListener('settingsChanged', engine.handleLocationChange);
            addListener('replicaChanged', handleReplicaChange);
            addListener('deviceSaved', () => loader.loadRules(listRuleIds()));
            addListener('deviceRemoved', () => loader.loadRules(listRuleIds()));
            loader.loadRules([...listRuleIds(), ...records.listRuleIds()]);
            records.saveHeartbeat();
            records.scheduleHeartbeat(() => engine.listActiveRules().some(hasRunningDuration));
        },
        stop() {
            clock.detectClockStep();
            records.saveHeartbeat();
        },
        collections: { ruleStatuses: { listIds: listRuleIds, getItem: getStatusItem } },
        requestHandlers: {
            runRule: {
                audience: 'owner',
                schema: z.object({ ruleId: idSchema }),
                handleRequest: runRule,
                isCommand: true,
            },
            getRuleLog: {
                audience: 'fullAccess',
                schema: pageRequestSchema.extend({ ruleId: idSchema }),
                handleRequest: log.getPage,
            },
            getUpcomingRuns: {
                audience: 'fullAccess',
                schema: z.object({}),
                handleRequest: () => listUpcomingRuns(engine.listActiveRules(), clock.getWallTimeMs(), getLocation()),
            },
            backtestRule: {
                audience: 'fullAccess',
                schema: z.object({ rule: ruleSchema }),
                handleRequest: ({ rule }) =>
                    backtestRule({ history, location: getLocation(), nowMs: clock.getWallTimeMs() }, rule),
            },
        },
    };
}
