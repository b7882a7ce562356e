// Prefixes of the packages that publish ES modules or uncompiled source. A package in both lists uses esbuild.
const BABEL_PACKAGES = ['@?react-native', '@?expo'];
const ESBUILD_PACKAGES = [
    '@?firebase',
    '@gorhom',
    '@hookform',
    '@noble',
    '@scure',
    'expo-router',
    'lucide-react-native',
    'react-native-(gesture-handler|reanimated|screens|svg|worklets)',
    'standard-navigation',
    'suncalc',
];
const ESBUILD_PATTERN = `/node_modules/(${ESBUILD_PACKAGES.join('|')}).*\\.(m?js|tsx?)$`;

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
        // A file named `*.ios.test.jsx` or `*.android.test.jsx` runs under that preset only.
        testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.`],
        setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
        transform: { [ESBUILD_PATTERN]: ['<rootDir>/jest.transformer.js', { platform }] },
        transformIgnorePatterns: [
            `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

// A file's first test also compiles the modules that it loads lazily.
module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createPlatformProject) };
