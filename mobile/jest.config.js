// Prefixes of the packages that publish ES modules or uncompiled source.
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@?firebase',
    '@gorhom',
    '@hookform',
    '@noble',
    '@scure',
    'lucide-react-native',
    'standard-navigation',
    'suncalc',
];

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
        // A file named `*.ios.test.jsx` or `*.android.test.jsx` runs under that preset only.
        testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
        setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

// A file's first test also compiles the modules that it loads lazily.
module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createPlatformProject) };
