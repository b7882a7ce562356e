import { IngleError } from '@ingle/domain/errors';

/** The `verifyReceipt` service of a deployment that is connected to no app store. */
export async function rejectReceipt() {
    throw new IngleError('PURCHASES_UNAVAILABLE', 'This deployment has no receipt verifier');
}
