import { isOwner } from '@ingle/domain/access';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { getUserReference } from './documents.js';

// Each `require...` function takes a callable's context and throws unless the caller qualifies.

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** An ID token outlives its revoked refresh token by up to an hour, so its sign-in time is checked on every call. */
export function assertSignInNotRevoked(token, profile) {
    if (token.auth_time < profile.minAuthTimeSeconds) {
        throw new IngleError(
            'SESSION_REVOKED',
            `auth_time=${token.auth_time} is before minAuthTimeSeconds=${profile.minAuthTimeSeconds}`,
        );
    }
}

/** Returns `{ profile }`, which is undefined before `createUserProfile` and after `deleteAccount`. */
export async function requireSignIn({ firestore, userId, token }) {
    if (!userId || token.hubId) {
        throw new IngleError('UNAUTHENTICATED', 'The caller is not a signed-in user');
    }
    const profile = (await getUserReference(firestore, userId).get()).data();
    if (profile) {
        assertSignInNotRevoked(token, profile);
    }
    return { profile };
}

/** Guards the operations that someone who only holds an unlocked phone must not perform. */
export async function requireRecentSignIn(context) {
    const caller = await requireSignIn(context);
    const signInAgeMs = Date.now() - context.token.auth_time * SECOND_MS;
    if (signInAgeMs > RECENT_SIGN_IN_MS) {
        throw new IngleError('RECENT_SIGN_IN_REQUIRED', `signInAgeMs=${signInAgeMs} exceeds ${RECENT_SIGN_IN_MS}`);
    }
    return caller;
}

export async function requireProfile(context) {
    const caller = await requireSignIn(context);
    if (!caller.profile) {
        throw new IngleError('PROFILE_MISSING', `userId=${context.userId} has no profile`);
    }
    return caller;
}

export async function requireMember(context) {
    const { networkReference, userId } = context;
    const caller = await requireProfile(context);
    const membership = (await networkReference.collection('memberships').doc(userId).get()).data();
    if (membership?.status !== 'active') {
        throw new IngleError('PERMISSION_DENIED', `userId=${userId} is not a member of ${networkReference.path}`);
    }
    return { ...caller, membership };
}

export async function requireOwner(context) {
    const { networkReference, userId } = context;
    const caller = await requireMember(context);
    if (!isOwner(caller.membership)) {
        throw new IngleError('PERMISSION_DENIED', `userId=${userId} does not own ${networkReference.path}`);
    }
    return caller;
}

/**
 * Admits the gateway `hubId` itself, or the owner, whose phone calls on behalf of an embedded hub.
 * A reset gateway keeps its hubId, so only `publicKey` tells its tokens from those of its earlier registration.
 */
export async function requireHub(context, { hubId }) {
    const { networkReference, token } = context;
    const isHubToken = token?.hubId === hubId && token.networkId === networkReference.id;
    if (!isHubToken) {
        await requireOwner(context);
    }
    const hub = await networkReference.collection('hubs').doc(hubId).get();
    const isAdmitted = isHubToken ? hub.get('publicKey') === token.publicKey : hub.get('kind') === 'embedded';
    if (!isAdmitted) {
        throw new IngleError('PERMISSION_DENIED', `The caller does not run hubId=${hubId}`);
    }
}
