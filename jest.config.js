const PLATFORMS = ['android', 'ios'];

export default {
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    cacheDirectory: '<rootDir>/.cache/jest',
    // The platform presets expect a Babel config file, which Expo does not otherwise need.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
  })),
};
