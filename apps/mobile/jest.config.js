const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@lingui',
  '@messageformat',
  '@shopify',
  '@formatjs',
  'lucide',
  'uuid',
  'burnt',
];

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 120_000,
  // The limit also makes Jest use a worker on a machine with two cores, where a pending timer
  // would otherwise keep the main process alive.
  workerIdleMemoryLimit: '2GB',
};
