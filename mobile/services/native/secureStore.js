import * as SecureStore from 'expo-secure-store';

// A background task can read the value while the phone is locked, and a backup never moves it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may hold only letters, digits, `.`, `-` and `_`. */
export const secureStore = {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
