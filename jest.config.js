const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'reanimated-color-picker',
  'standard-navigation',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/environment.js',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch,
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transform: { '\\.ttf$': '<rootDir>/test/fontTransformer.js' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    'node_modules/react-native-(reanimated|worklets)/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Apart from the back button, whose test sets the platform itself, only these branch on it.
    createProject('android', ['**/services/device/**/*.test.ts?(x)']),
  ],
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: '100%',
  // The first test of a file includes its uncached Babel transforms.
  testTimeout: 60_000,
};
