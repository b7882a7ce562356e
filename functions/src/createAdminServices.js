import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Connects the Admin SDK to the project and credentials of the environment. */
export function createAdminServices() {
    const app = initializeApp();
    return { auth: getAuth(app), firestore: getFirestore(app) };
}
