import { STANDARD_FEATURES } from '@ingle/hub/standardFeatures';
import { createAddOnFeatures } from './add-ons/addOnFeatures.js';
import { createKitFeatures } from './kit/kitFeatures.js';
import { createRadioFeatures } from './radios/radioFeatures.js';

/** Returns every feature of a gateway's hub. Drivers come first, so that they start first. */
export function createGatewayFeatures(options) {
    return [
        ...createKitFeatures(options),
        ...createRadioFeatures(options),
        ...STANDARD_FEATURES,
        ...createAddOnFeatures(options),
    ];
}
