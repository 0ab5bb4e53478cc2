module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!.*react-native|@react-navigation|@gorhom|@notifee|@shopify|nanoid|react-error-boundary|victory)',
  ],
  // The first test of a file also loads the React Native modules that its screen uses.
  testTimeout: 60_000,
}
