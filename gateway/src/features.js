import { STANDARD_FEATURES } from '@ingle/hub/standardFeatures';

/** Returns every feature of a gateway's hub. Drivers come first, so that they stop last. */
export function createGatewayFeatures() {
    return [...STANDARD_FEATURES];
}
