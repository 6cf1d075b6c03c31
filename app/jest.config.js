const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.entries(paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/../domain/test/seed.ts'],
  moduleNameMapper: Object.fromEntries(aliases),
  transform: {
    '\\.css$': '<rootDir>/test/styleTransformer.js',
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|nativewind|gluestack|flash-list|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/App.test.tsx'])],
  testTimeout: 60_000,
};
