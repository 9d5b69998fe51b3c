// Makes Expo leave `fetch` alone, so that screens reach the emulators through Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/app/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The SDK's WebChannel build, which is what phones use. When a listener of its gRPC build for Node
    // disconnects, the emulator fails the concurrent commits of other tests.
    '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
  },
};

function buildNodeProject(name) {
  return {
    ...SHARED_OPTIONS,
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: {
      '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }],
    },
    // These packages ship only ES modules.
    moduleNameMapper: {
      ...SHARED_OPTIONS.moduleNameMapper,
      '^(@jsfkit/utils|@borgar/zip)$': '<rootDir>/node_modules/$1/dist/index.js',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(rettime|until-async|@open-draft|@jsfkit|@borgar/zip))',
    ],
  };
}

function buildScreenProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    ...preset,
    ...SHARED_OPTIONS,
    displayName: platform,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    resolver: '<rootDir>/test/support/screens/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/nativeMocks.js'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify|')
    ),
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 180_000,
  projects: [
    ...['unit', 'rules', 'integration', 'simulation', 'e2e'].map(buildNodeProject),
    ...['ios', 'android'].map(buildScreenProject),
  ],
};
