const preset = require('jest-expo/android/jest-preset')

// Packages that ship only source or ES modules, beyond those that the preset knows.
const UNTRANSPILED =
  'toastify-react-native|@shopify/flash-list|@10play|uuid|fractional-indexing|entities'

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1'
  },
  transform: { '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`)
  ),
  // The first test of a run waits while Babel compiles React Native.
  testTimeout: 300_000
}
