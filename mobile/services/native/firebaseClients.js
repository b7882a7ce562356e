import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Returns `{ auth, firestore, functions }`. `persistence` is where Auth keeps the session. */
export function createFirebaseClients(firebaseConfig, persistence = getReactNativePersistence(AsyncStorage)) {
    const app = initializeApp(firebaseConfig);
    return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functions: getFunctions(app) };
}
