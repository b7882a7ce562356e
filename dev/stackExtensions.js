import { startDevKit } from './kit/startDevKit.js';
import { startDevRadios } from './radios/startDevRadios.js';

/**
 * The emulated hardware that `npm run dev` starts before the demo gateway. Each entry is
 * `async ({ host, isLan, cleanupStack, discoveryServer }) => ({ gatewayOptions, summaryRows })`: `gatewayOptions` go to
 * the demo gateway's `spawnGateway`, and each `[label, text]` of `summaryRows` is printed when the stack is ready.
 */
export const STACK_EXTENSIONS = [startDevRadios, startDevKit];
