const PLATFORMS = ['android', 'ios'];

/** The packages that ship JSX, TypeScript or ES modules, by the start of their names. */
const TRANSFORMED_PACKAGES = [
  ...['react-native', '@react-native', 'expo', '@expo', 'standard-navigation'],
  ...['@gorhom', '@shopify', 'firebase', '@firebase', 'supercluster', 'kdbush', 'p-'],
];

export default {
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 300_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.{ts,tsx}'],
    cacheDirectory: '<rootDir>/.cache/jest',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    // The platform presets expect a Babel config file, which Expo does not otherwise need.
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
  })),
};
