module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Keeps Paper's unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } }
}
