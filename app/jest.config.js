const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.entries(paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/../domain/test/seed.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/noStyles.ts', ...Object.fromEntries(aliases) },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|nativewind|gluestack|flash-list|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  testTimeout: 60_000,
};
