/** Applies expo-secure-store's restriction on keys, so that the preview refuses what a phone would. */
function getStorageKey(key) {
    if (!/^[\w.-]+$/.test(key)) {
        throw new Error(`key=${key} must hold only letters, digits, ".", "-" and "_"`);
    }
    return `secureStore.${key}`;
}

export const browserSecureStore = {
    getItem: async (key) => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
    deleteItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
