const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
    // Jest runs CommonJS, so import() is compiled to require().
    transform: {
      [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, plugins: ['dynamic-import-node'] }],
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
