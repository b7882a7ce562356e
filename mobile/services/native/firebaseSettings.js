const VARIABLE_NAMES = {
    apiKey: 'EXPO_PUBLIC_FIREBASE_API_KEY',
    projectId: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
};

/** Returns the Firebase configuration in `environment`, and the names of the variables that are unset or blank. */
export function parseFirebaseSettings(environment) {
    const getSetting = (name) => environment[name]?.trim();
    const configEntries = Object.entries(VARIABLE_NAMES).map(([key, name]) => [key, getSetting(name)]);
    return {
        firebaseConfig: Object.fromEntries(configEntries),
        missingNames: Object.values(VARIABLE_NAMES).filter((name) => !getSetting(name)),
    };
}
