import { nameSchema } from '@ingle/domain/fields';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { createRetryingTask } from '../scheduling';
import { createCache } from '../storage/cache';

const newProfileSchema = z.object({ displayName: nameSchema, isDeveloper: z.boolean() });

export const profileSchema = z.looseObject({
    ...newProfileSchema.shape,
    email: z.string(),
    minAuthTimeSeconds: z.number().default(0),
    preferences: z
        .object({
            temperatureUnit: z.enum(['C', 'F']),
            notifications: z.record(z.string(), z.boolean()),
            requiresBiometricUnlock: z.boolean(),
        })
        .partial()
        .catch({}),
});

const FALLBACK_PROFILE = { displayName: 'New member', isDeveloper: false };

const getSignUpCache = (email) => createCache(`signUps/${email}`);

/** Sign-up takes two calls. This keeps the form's values for the second, in case the app is interrupted in between. */
export function savePendingProfile(email, newProfile) {
    return getSignUpCache(email).writeEntry('profile', newProfile);
}

export async function createPendingProfile(cloud) {
    const cache = getSignUpCache(cloud.getUser().email);
    const newProfile = await cache.readEntry('profile', newProfileSchema);
    await cloud.callFunction('createUserProfile', newProfile ?? FALLBACK_PROFILE);
    await cache.erase();
}

/** Keeps `profile` in the account's store equal to the user's document. `onSnapshot()` follows each snapshot. */
export function createProfileSync({ userId, accountStore, cloud, cache }, onSnapshot) {
    const documentPath = `users/${userId}`;
    const profileCreation = createRetryingTask(() => createPendingProfile(cloud));

    function saveProfile(profile) {
        accountStore.setState((state) => ({ profile: replaceEqualDeep(state.profile, profile) }));
        cache.writeEntry('profile', profile);
    }

    function handleDocuments([document]) {
        const { data: profile } = profileSchema.safeParse(document);
        if (profile) {
            saveProfile(profile);
            onSnapshot();
        } else if (!document && !accountStore.getState().profile) {
            // A profile that existed before belongs to an account that is being deleted.
            profileCreation.start();
        }
    }

    return {
        subscribe() {
            const unsubscribe = cloud.subscribeToDocuments({ documentPath }, { onDocuments: handleDocuments });
            return () => {
                unsubscribe();
                profileCreation.stop();
            };
        },

        async updateDisplayName(displayName) {
            await cloud.commitWrites([{ path: documentPath, data: { displayName }, isMerge: true }]);
        },

        /** Merges `changes` into the preferences, and `changes.notifications` into the notification toggles. */
        async updatePreferences(changes) {
            await cloud.commitWrites([{ path: documentPath, data: { preferences: changes }, isMerge: true }]);
            const { profile } = accountStore.getState();
            if (profile) {
                const notifications = { ...profile.preferences.notifications, ...changes.notifications };
                saveProfile({ ...profile, preferences: { ...profile.preferences, ...changes, notifications } });
            }
        },
    };
}
