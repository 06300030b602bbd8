/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED = 'uuid|supercluster|kdbush|@shopify/flash-list';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/native-mocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`),
    ),
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
