import { BUILT_IN_ADD_ONS } from '@ingle/domain/add-ons/catalogue';
import { createCallables } from '../createCallables.js';
import { deliverAddOnPayload } from './deliverAddOnPayload.js';
import { installAddOn, uninstallAddOn, updateAddOnScopes } from './installations.js';
import { getEndpointReference } from './references.js';
import { findAnomalies } from './services/anomalyWatch.js';
import { createService } from './services/createService.js';
import { createEnergyReport } from './services/energyReport.js';
import { findRoutines } from './services/routineFinder.js';

const OPERATIONS = { deliverAddOnPayload, installAddOn, uninstallAddOn, updateAddOnScopes };

const RESULT_FUNCTIONS = {
    serveEnergyReport: createEnergyReport,
    serveAnomalyWatch: findAnomalies,
    serveRoutineFinder: findRoutines,
};

/** Returns the add-on callables and the endpoints of the built-in cloud add-ons, by name. */
export function createAddOnFunctions(services) {
    const functions = createCallables(OPERATIONS, services);
    for (const { id, functionName } of BUILT_IN_ADD_ONS.filter(({ runtime }) => runtime === 'cloud')) {
        functions[functionName] = createService({
            getSigningSecret: async () =>
                (await getEndpointReference(services.firestore, id).get()).get('signingSecret'),
            computeResult: RESULT_FUNCTIONS[functionName],
        });
    }
    return functions;
}
