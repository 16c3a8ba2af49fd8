process.env.TZ = 'Europe/Berlin';

const ESM_PACKAGES = 'kysely|d3-.*|internmap|lucide-react-native';

/** Screen and adapter tests, run with one platform's module resolution and native mocks. */
function createPlatformProject(platform) {
  const preset = `jest-expo/${platform}`;
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['<rootDir>/test/setup-native.js'],
    // lucide-react-native ships its icons as .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // With a cold cache, the routes are transformed inside the first screen test.
  testTimeout: 120_000,
  // A worker with a larger heap takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/node-environment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/', '<rootDir>/e2e/'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
