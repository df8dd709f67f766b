// Paper asks for native animations, as it should on a phone. A browser runs them in JavaScript,
// and react-native-web then advises installing a native module.
const { warn } = console

console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).startsWith('Animated: `useNativeDriver` is not supported')) warn(...parts)
}
