import { randomBytes } from 'node:crypto';
import { PLANS } from '@ingle/domain/plans';
import { createKeyPair } from '@ingle/protocol/keys';
import { collection, doc, setDoc } from 'firebase/firestore';
import { getEmulatorAdmin } from './emulatorClients.js';

/** Creates a network that `owner` owns, and returns its id. */
export async function createNetwork(owner, { name = 'Home', planTier = 'free' } = {}) {
    const { networkId } = await owner.callFunction('createNetwork', { name });
    await updateNetwork(networkId, { planTier, ...PLANS[planTier] });
    return networkId;
}

/** Writes fields that only the server may write, such as `deviceLimit`. */
export async function updateNetwork(networkId, fields) {
    await getEmulatorAdmin().firestore.doc(`networks/${networkId}`).update(fields);
}

/** Writes a zone, scene or rule as `owner`, through the security rules, and returns its id. */
export async function writeNetworkDocument(owner, networkId, collectionName, { id, ...data }) {
    const documents = collection(owner.firestore, 'networks', networkId, collectionName);
    const reference = id ? doc(documents, id) : doc(documents);
    await setDoc(reference, data);
    return reference.id;
}

/** Invites `member` with `grant` and redeems the invite. */
export async function addMember(owner, networkId, member, grant) {
    const { code } = await owner.callFunction('createInvite', { networkId, grant });
    await member.callFunction('redeemInvite', { code });
}

/** Registers a new phone of `account`, and returns its key pair. */
export async function registerPhone(account, networkId, phoneName = 'Test phone') {
    const keyPair = createKeyPair(randomBytes);
    await account.callFunction('registerClientKey', { networkId, publicKey: keyPair.publicKey, phoneName });
    return keyPair;
}
