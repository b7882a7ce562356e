import { installAddOn, loadDevCatalogue } from '../add-ons/devCatalogue.js';

// Voice bridge is left to install by hand.
export const GRANTED_SCOPES_BY_ADD_ON_ID = {
    'energy-report': ['energy', 'climate', 'presence'],
    'anomaly-watch': ['energy', 'climate'],
    'routine-finder': ['lighting'],
    'history-archive': ['energy', 'climate', 'lighting'],
    'chat-control': ['energy', 'climate', 'lighting', 'security', 'control'],
};

export async function finishSetUp(home) {
    await loadDevCatalogue();
    for (const [addOnId, grantedScopes] of Object.entries(GRANTED_SCOPES_BY_ADD_ON_ID)) {
        await installAddOn(home, addOnId, grantedScopes);
    }
}
