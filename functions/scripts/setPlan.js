// Sets a network's plan with the operator's admin credentials. See docs/releasing.md.
import { idSchema } from '@ingle/domain/fields';
import { PLAN_TIERS } from '@ingle/domain/plans';
import * as z from 'zod';
import { createAdminServices } from '../src/createAdminServices.js';
import { getNetworkReference } from '../src/documents.js';
import { getPlanFields } from '../src/plans/planLimits.js';

const parsedArguments = z.tuple([idSchema, z.enum(PLAN_TIERS)]).safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
    console.error(`Usage: node functions/scripts/setPlan.js NETWORK_ID ${PLAN_TIERS.join('|')}`);
    process.exit(2);
}

const [networkId, planTier] = parsedArguments.data;
const network = await getNetworkReference(createAdminServices().firestore, networkId).get();
if (!network.exists) {
    console.error(`networkId=${networkId} does not exist`);
    process.exit(1);
}

await network.ref.update(getPlanFields(planTier));
console.log(`Changed planTier of networkId=${networkId} from ${network.get('planTier')} to ${planTier}`);
