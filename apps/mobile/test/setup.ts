import '@shopify/flash-list/jestSetup'
import 'expo-router/testing-library'

// These libraries need a native side, and each ships its own replacement for tests.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock')
}))

// The router's test library swaps in a Reanimated whose shared values do not outlive a render.
jest.dontMock('react-native-reanimated')
