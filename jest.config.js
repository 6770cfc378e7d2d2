// Rules and storage run once, in Node. Screens and device code run under both phone presets.
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

const needsBabel =
  '\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nanoid|@shopify/flash-list';

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.tsx', '<rootDir>/src/device/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${needsBabel}))`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      testMatch: [
        '<rootDir>/src/{lib,db,actions,i18n,ui}/**/*.test.ts',
        '<rootDir>/src/*.test.ts',
        '<rootDir>/test/*.test.ts',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
