// Loads the add-on catalogue with the operator's admin credentials. See docs/add-ons.md.
import { readFileSync } from 'node:fs';
import { BUILT_IN_ADD_ONS } from '@ingle/domain/add-ons/catalogue';
import { addOnSchema } from '@ingle/domain/add-ons/documents';
import { parseInput } from '@ingle/domain/errors';
import * as z from 'zod';
import { listBuiltInAddOns, publishAddOn } from '../src/add-ons/catalogue.js';
import { createAdminServices } from '../src/createAdminServices.js';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });
const manifestSchema = z
    .strictObject({ ...addOnSchema.omit({ runtime: true }).shape, endpointUrl: httpsUrlSchema })
    .refine(({ id }) => BUILT_IN_ADD_ONS.every((addOn) => addOn.id !== id), 'id belongs to a built-in add-on');

function readManifest(manifestPath) {
    try {
        return parseInput(manifestSchema, JSON.parse(readFileSync(manifestPath, 'utf8')));
    } catch (error) {
        console.error(`${manifestPath}: ${error.message}`);
        process.exit(1);
    }
}

const [functionsUrl, ...manifestPaths] = process.argv.slice(2);
if (!httpsUrlSchema.safeParse(functionsUrl).success) {
    console.error('Usage: node functions/scripts/loadCatalogue.js https://FUNCTIONS_HOST [MANIFEST.json ...]');
    process.exit(2);
}

const manifests = manifestPaths.map(readManifest);
const { firestore } = createAdminServices();
for (const addOn of listBuiltInAddOns(functionsUrl)) {
    await publishAddOn(firestore, addOn);
    console.log(`Published addOnId=${addOn.id}`);
}
for (const manifest of manifests) {
    console.log(`Published addOnId=${manifest.id} with signingSecret=${await publishAddOn(firestore, manifest)}`);
}
