import { createAddOnsFeature } from './add-ons/addOnsFeature.js';
import { createClimateFeature } from './climate/climateFeature.js';
import { createRulesFeature } from './rules/rulesFeature.js';
import { createScenesFeature } from './scenes/scenesFeature.js';
import { createSimulatedFeature } from './simulated/simulatedFeature.js';

/** The features of every hub. A host lists its own drivers before these. */
export const STANDARD_FEATURES = [
    createSimulatedFeature,
    createClimateFeature,
    createScenesFeature,
    createRulesFeature,
    createAddOnsFeature,
];
