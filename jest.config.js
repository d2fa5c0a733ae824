const sharedOptions = {
  modulePathIgnorePatterns: [
    '<rootDir>/.cache/',
    '<rootDir>/dev/functions/build/',
  ],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/platform/',
        '<rootDir>/src/presentation/',
        '<rootDir>/test/emulator/',
      ],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/{src,test}/**/*.test.tsx',
        '<rootDir>/src/{platform,presentation}/**/*.test.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|expo))',
      ],
    },
    {
      ...sharedOptions,
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
    },
  ],
};
