import { createCopyDisplayNameTrigger } from './accounts/copyDisplayName.js';
import { createUserProfile } from './accounts/createUserProfile.js';
import { deleteAccount } from './accounts/deleteAccount.js';
import { createAddOnFunctions } from './add-ons/addOnFunctions.js';
import { createCallables } from './createCallables.js';
import { createHubToken } from './hubs/createHubToken.js';
import { releaseDeviceSlot, reserveDeviceSlot } from './hubs/deviceSlots.js';
import { registerHub } from './hubs/registerHub.js';
import { removeHub } from './hubs/removeHub.js';
import { renameSite } from './hubs/renameSite.js';
import { createInvite } from './invites/createInvite.js';
import { redeemInvite } from './invites/redeemInvite.js';
import { revokeInvite } from './invites/revokeInvite.js';
import { updateInvite } from './invites/updateInvite.js';
import { leaveNetwork } from './members/leaveNetwork.js';
import { removeMember } from './members/removeMember.js';
import { updateMemberAccess } from './members/updateMemberAccess.js';
import { createNetwork } from './networks/createNetwork.js';
import { deleteNetwork } from './networks/deleteNetwork.js';
import { registerClientKey } from './phones/registerClientKey.js';
import { removePhone } from './phones/removePhone.js';
import { unregisterClientKey } from './phones/unregisterClientKey.js';
import { confirmPurchase } from './plans/confirmPurchase.js';

const OPERATIONS = {
    confirmPurchase,
    createHubToken,
    createInvite,
    createNetwork,
    createUserProfile,
    deleteAccount,
    deleteNetwork,
    leaveNetwork,
    redeemInvite,
    registerClientKey,
    registerHub,
    releaseDeviceSlot,
    removeHub,
    removeMember,
    removePhone,
    renameSite,
    reserveDeviceSlot,
    revokeInvite,
    unregisterClientKey,
    updateInvite,
    updateMemberAccess,
};

/**
 * Returns every Cloud Function by name. `services` is `{ auth, firestore, verifyReceipt }`, where
 * `verifyReceipt(receipt)` resolves to `{ transactionId, planTier }` or throws an IngleError.
 */
export function createFunctions(services) {
    return {
        ...createCallables(OPERATIONS, services),
        ...createAddOnFunctions(services),
        copyDisplayName: createCopyDisplayNameTrigger(services),
    };
}
