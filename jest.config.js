const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@backpackapp-io',
  'marked',
];

// As Metro does for the app's own files, so that the compiler's traps show here.
const compiledFor = (platform) => [
  'babel-jest',
  {
    caller: {
      name: 'metro',
      bundler: 'jest',
      platform,
      supportsReactCompiler: true,
    },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|data|data-demo)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/__tests__/support/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: { '\\.[jt]sx?$': compiledFor(platform) },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${SHIPPED_AS_SOURCE.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: [project('ios'), project('android')],
  // The first test of a run also compiles the app.
  testTimeout: 120_000,
};
