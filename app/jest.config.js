const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

// These test the stores, which have no platform-specific code, so one platform runs them.
const STORE_TEST_PATTERN = '/(listSync|queue|scanStores|twoDevices)\\.test\\.js$';

// Plain CommonJS, which would take Babel several seconds on a cold cache.
const COMMONJS_PATTERNS = ['/Renderer/implementations/', '/expo/virtual/streams', '/lib/commonjs/'];

function createProject(platform, testPathIgnorePatterns = []) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.js'],
    testPathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
    transform: {
      [SOURCE_FILE_PATTERN]: [
        transformer,
        {
          ...babelOptions,
          caller: { ...babelOptions.caller, engine: 'hermes' },
          // Jest runs CommonJS, so import() is compiled to require().
          plugins: ['dynamic-import-node'],
        },
      ],
    },
    transformIgnorePatterns: [...preset.transformIgnorePatterns, ...COMMONJS_PATTERNS],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', [STORE_TEST_PATTERN])],
  // On two cores, Jest's default is one worker.
  maxWorkers: 2,
  testTimeout: 180_000,
};
