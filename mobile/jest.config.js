/* global __dirname */
const PACKAGES_TO_COMPILE = ['@gorhom', '@shopify', '@bugsnag', 'nativewind'];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagesLeftAlone, ...otherFilesLeftAlone] = preset.transformIgnorePatterns;
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];

  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.{js,jsx}', `<rootDir>/**/*.test.${platform}.{js,jsx}`],
    testEnvironment: '<rootDir>/testing/environment.mjs',
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/installDoubles.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/lifecycle.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '\\.css$': '<rootDir>/testing/nativeStyles.js',
    },
    transform: {
      ...preset.transform,
      // Named, because contract/ and node_modules lie outside the folder that it governs.
      '\\.[jt]sx?$': ['babel-jest', { caller, configFile: `${__dirname}/babel.config.js` }],
    },
    transformIgnorePatterns: [
      packagesLeftAlone.replace('(?!(', `(?!(${PACKAGES_TO_COMPILE.join('|')}|`),
      ...otherFilesLeftAlone,
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/testing/compileStyles.js',
  projects: ['android', 'ios'].map(projectFor),
  // Generous, because a file's first test may have to compile the whole app.
  testTimeout: 180_000,
};
