import { parseFirebaseSettings } from './firebaseSettings';

test('returns the trimmed Firebase configuration', () => {
    const environment = { EXPO_PUBLIC_FIREBASE_API_KEY: 'key ', EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project' };

    expect(parseFirebaseSettings(environment)).toEqual({
        firebaseConfig: { apiKey: 'key', projectId: 'project' },
        missingNames: [],
    });
});

test('lists blank and unset variables as missing', () => {
    const { missingNames } = parseFirebaseSettings({ EXPO_PUBLIC_FIREBASE_API_KEY: ' ' });

    expect(missingNames).toEqual(['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID']);
});
