const { tailwindTheme } = require('@cuepin/theme')

module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // NativeWind's own name for this font, `mono`, is not one that Android knows.
  theme: { extend: { ...tailwindTheme, fontFamily: { mono: 'monospace' } } }
}
