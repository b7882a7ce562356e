jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-localization', () => {
    const getLocales = () => [
        { languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.', temperatureUnit: 'celsius' },
    ];
    const getCalendars = () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }];
    return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

jest.mock('expo-network', () => ({
    ...jest.requireActual('expo-network'),
    getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true, isInternetReachable: true }),
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// expo-router's testing library installs Reanimated's mock, which lacks what the sheet and reorderable list call.
jest.mock('react-native-reanimated/mock', () => {
    const { useState } = require('react');
    const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
    const makeMutable = reanimatedMock.useSharedValue;
    return {
        ...reanimatedMock,
        __esModule: true,
        makeMutable,
        useSharedValue: (initialValue) => useState(() => makeMutable(initialValue))[0],
        useAnimatedRef: () => useState(() => jest.fn())[0],
        useComposedEventHandler: () => jest.fn(),
        useReducedMotion: () => false,
    };
});

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// The test renderer has no native views, so every open sheet would warn that its scroll view has no node handle.
const { warn } = console;
console.warn = (message, ...details) => {
    if (message !== "Couldn't find the scrollable node handle id!") {
        warn(message, ...details);
    }
};
